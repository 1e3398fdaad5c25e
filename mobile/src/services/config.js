export const serverUrl = process.env.SERVER_URL.replace(/\/+$/, '');
export const mapboxToken = process.env.MAPBOX_TOKEN;
