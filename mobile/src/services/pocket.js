// An iPhone is given a little time whenever it leaves the foreground (see AppDelegate.swift), and a
// browser decides for itself. Neither has GPS meanwhile.
export const keepWorking = () => () => {};
export const isKeptWorking = () => false;
export const onWorkEnded = () => () => {};
