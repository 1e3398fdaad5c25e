import { ACTORS } from './world.js';

export { ACTORS };
export const ANYONE = [...ACTORS, 'signedOut'];
export const MEMBERS = ['admin', 'member', 'rival'];
export const ADMIN = ['admin'];
export const OWNER = ['member'];

export const sending = (body) => () => ({ body });
