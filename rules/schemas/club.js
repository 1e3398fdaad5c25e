import { LIMITS } from '../limits.js';
import { choice, id, optionalId, shape, text, wholeNumber } from './fields.js';

export const clubSchema = shape({ name: text('club name'), region: text('region') });

export const roleSchema = shape({ role: choice('role', ['admin', 'member']) });

export const inviteSchema = shape({ phone: text('phone number', 40) });

export const championSchema = shape({
  fancierName: text("fancier's name"),
  achievement: text('achievement', LIMITS.reasonChars),
  raceId: optionalId('race'),
  photoKey: text('photo').required('Choose a photo.'),
});

export const messageSchema = shape({
  id: id('message id'),
  text: text('message', LIMITS.messageChars),
  // Any time passes, so that a phone's wrong clock never costs it a message.
  writtenAt: wholeNumber('time of writing', 0, Number.MAX_SAFE_INTEGER).notRequired(),
});
