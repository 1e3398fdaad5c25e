import { LIMITS } from '../limits.js';
import { choice, id, optionalId, shape, text } from './fields.js';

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
});
