// Browsers already have everything that the phone's twin adds.
export {};
