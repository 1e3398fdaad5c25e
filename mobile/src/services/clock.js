import { readCounter, startCounter } from './counter';

export const startClock = startCounter;

/** Two readings with the same counterId are a true interval apart, whatever the wall clock did. */
export const readClock = () => ({ wallTime: Date.now(), ...readCounter() });
