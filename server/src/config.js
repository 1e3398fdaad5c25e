import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js/max';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];
const HOST_NAME = /^[a-z\d]([a-z\d.-]*[a-z\d])?$/i;

// Each reader gives the setting's value, or undefined if the text is wrong.
const whole = (min, max) => (text) =>
  /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max ? Number(text) : undefined;

const host = (text) => (isIP(text) || HOST_NAME.test(text) ? text : undefined);

const postgresUrl = (text) => (/^postgres(ql)?:\/\//.test(text) ? text : undefined);

const ntpServer = (text) => {
  if (text.toLowerCase() === 'off') return null;
  const [name, portText = '123', ...rest] = text.split(':');
  const port = whole(1, 65535)(portText);
  return HOST_NAME.test(name) && port && rest.length === 0 ? { host: name, port } : undefined;
};

const region = (text) => (isSupportedCountry(text.toUpperCase()) ? text.toUpperCase() : undefined);

const isAddressRange = (text) => {
  const [address, bits = '1', ...rest] = text.split('/');
  return isIP(address) && whole(1, isIP(address) === 4 ? 32 : 128)(bits) && rest.length === 0;
};

const proxies = (text) => {
  const ranges = text.split(',').map((range) => range.trim());
  return ranges.every(isAddressRange) ? ranges : undefined;
};

const logLevel = (text) => LOG_LEVELS.find((level) => level === text.toLowerCase());

/** Throws an error that names the first setting that is wrong. An empty one counts as unset. */
export const readConfig = (env) => {
  const setting = (name, fallback, read, expected) => {
    const text = env[name]?.trim() || fallback;
    const value = text === null ? null : read(text);
    // The value is left out of the message, since DATABASE_URL holds a password.
    if (value === undefined) throw new Error(`${name} must be ${expected}.`);
    return value;
  };
  const dataDir = setting('DATA_DIR', 'data', resolve);
  return {
    host: setting('HOST', '127.0.0.1', host, 'an address or a host name, like 0.0.0.0'),
    port: setting('PORT', '3000', whole(0, 65535), 'a whole number from 0 to 65535'),
    dataDir,
    databaseUrl: setting('DATABASE_URL', null, postgresUrl, 'a URL that starts with postgres://'),
    photoDir: setting('PHOTO_DIR', join(dataDir, 'photos'), resolve),
    ntpServer: setting('NTP_HOST', 'pool.ntp.org', ntpServer, 'a host name, HOST:PORT, or off'),
    defaultRegion: setting('DEFAULT_REGION', 'IN', region, 'a two-letter country code, like IN'),
    trustProxy: setting('TRUST_PROXY', null, proxies, 'proxy addresses or ranges, like 127.0.0.1'),
    logLevel: setting('LOG_LEVEL', 'info', logLevel, `one of: ${LOG_LEVELS.join(', ')}`),
    dailyPhotoMb: setting('DAILY_PHOTO_MB', '500', whole(10, 1e9), 'a whole number, 10 or more'),
    reserveMb: setting('DISK_RESERVE_MB', null, whole(0, 1e9), 'a whole number'),
    requestsPerMinute: setting('RATE_LIMIT', '6000', whole(60, 1e9), 'a whole number, 60 or more'),
  };
};
