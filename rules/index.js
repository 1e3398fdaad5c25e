import * as field from './schemas/fields.js';

export { field };
export * from './clock.js';
export * from './distance.js';
export * from './flags.js';
export * from './format.js';
export * from './limits.js';
export * from './loftHealth.js';
export * from './raceState.js';
export * from './record.js';
export * from './schemas/account.js';
export * from './schemas/bird.js';
export * from './schemas/check.js';
export * from './schemas/club.js';

export * from './schemas/race.js';
export * from './scoring.js';
export * from './suggestions.js';
export * from './time.js';
export * from './typing/coordinates.js';
export * from './typing/ladder.js';
export * from './typing/ring.js';
