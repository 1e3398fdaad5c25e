const { existsSync } = require('node:fs');
const path = require('node:path');

const envFile = path.join(__dirname, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

const { SERVER_URL: serverUrl = '', MAPBOX_TOKEN: mapboxToken = '' } = process.env;

const refuse = (problem) => {
  throw new Error(`${problem} Set it in mobile/.env (see mobile/.env.example).`);
};

/** A bad setting would otherwise show only on a fancier's phone, as a dead or crashing app. */
const checkSettings = ({ dev }) => {
  if (!serverUrl) refuse('SERVER_URL is missing, so the app would have no server.');
  if (!/^https?:\/\/[^\s/?#@]+\/*$/.test(serverUrl) || !URL.canParse(serverUrl)) {
    refuse(`SERVER_URL must look like https://race.example.org, but is "${serverUrl}".`);
  }
  if (!dev && !serverUrl.startsWith('https:')) {
    refuse('SERVER_URL must start with https:// because release builds refuse plain HTTP.');
  }
  if (mapboxToken && !mapboxToken.startsWith('pk.')) {
    refuse('MAPBOX_TOKEN must be a public token (pk.…), because anyone can read it from the app.');
  }
};

module.exports = { serverUrl, mapboxToken, checkSettings };
