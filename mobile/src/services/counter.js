import { AppState } from 'react-native';
import { v4 as uuid } from 'uuid';

// On iOS and in a browser the counter stops in sleep, so only one spell in the foreground is
// provably unbroken. "Inactive" (a permission prompt, an incoming call) is still awake.
let spellId = null;
let subscription;

const followAppState = (state) => {
  spellId = state === 'background' ? null : (spellId ?? uuid());
};

export const startCounter = async () => {
  subscription?.remove();
  subscription = AppState.addEventListener('change', followAppState);
  spellId = null;
  followAppState(AppState.currentState);
};

export const readCounter = () => ({ counterMs: Math.round(performance.now()), counterId: spellId });
