import { Platform } from 'react-native';

/**
 * One keyboard for ring and seal, with digits and letters, that stays open on Enter and is asked
 * not to remember what is typed.
 */
export const MARKER_KEYBOARD = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  enterKeyHint: 'next',
  blurOnSubmit: false,
};
