export const isPermitted = (state) => state === 'granted' || state === 'approximate';
