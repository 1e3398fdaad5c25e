export const device = { platform: 'web', model: 'Browser' };
export const canOpenSettings = false;
export const openSettings = async () => {};
export const buzz = () => navigator.vibrate?.(80);
