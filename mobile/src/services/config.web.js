export const serverUrl = window.location.origin;
export const mapboxToken = undefined;
