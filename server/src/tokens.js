import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(24).toString('base64url');

/** Only this is stored, so a copy of the database signs nobody in and joins no club. */
export const hashToken = (token) => hash('sha256', token);
