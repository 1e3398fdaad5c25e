import pino from 'pino';

// Addresses can hold an invite token, and a database error holds the row that it refused.
const serializers = {
  req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
  err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
};

export const createLogger = (level, destination) => pino({ level, serializers }, destination);
