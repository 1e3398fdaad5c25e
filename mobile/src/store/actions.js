import { createAction } from '@reduxjs/toolkit';

/** Carries the id of the user whose phone this now is, or null. */
export const userKnown = createAction('app/userKnown');

/** Something happened after which screens should load again: a write, a reconnect, a return. */
export const dataOutdated = createAction('app/dataOutdated');
