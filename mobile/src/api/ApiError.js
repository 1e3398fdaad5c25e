const MESSAGES = {
  offline: 'Cannot reach the server. Check your connection.',
  timeout: 'The server is taking too long. Try again.',
  unavailable: 'The server is busy or down. Try again shortly.',
  signedOut: 'Sign in again to carry on.',
};

/**
 * `kind` is "offline", "timeout", "unavailable", "signedOut" or "refused". Only "refused" is the
 * server's own, lasting answer; the rest may pass.
 */
export class ApiError extends Error {
  constructor(kind, details = {}) {
    super(details.message ?? MESSAGES[kind]);
    Object.assign(this, { kind, ...details });
  }
}

export const apiErrorOf = ({ code, response }) => {
  if (!response) {
    return new ApiError(['ECONNABORTED', 'ETIMEDOUT'].includes(code) ? 'timeout' : 'offline');
  }
  const { status, data, headers } = response;
  const retryAfterMs = Number(headers['retry-after']) * 1000 || 0;
  // A proxy or a Wi-Fi login page can answer with any status, but not in the server's shape.
  if (typeof data?.error?.code !== 'string') {
    return new ApiError('unavailable', { status, retryAfterMs });
  }
  if (status === 401) return new ApiError('signedOut', { status });
  const passing = status >= 500 || status === 408 || status === 429;
  return new ApiError(passing ? 'unavailable' : 'refused', { ...data.error, status, retryAfterMs });
};
