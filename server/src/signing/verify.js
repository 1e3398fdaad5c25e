import { createPublicKey, verify } from 'node:crypto';

export const ECDSA_FORMAT = { dsaEncoding: 'ieee-p1363' };

/** Takes an uncompressed P-256 point in hex, and throws if it is not on the curve. */
export const importPublicKey = (hex) => {
  const coordinate = (from) => Buffer.from(hex.slice(from, from + 64), 'hex').toString('base64url');
  const key = { kty: 'EC', crv: 'P-256', x: coordinate(2), y: coordinate(66) };
  return createPublicKey({ format: 'jwk', key });
};

/** Not in the thread pool, where it would wait behind the fsyncs of photos. */
export const signatureVerifies = (key, { record, signature }) =>
  /^[0-9a-f]{128}$/i.test(signature) &&
  verify('sha256', Buffer.from(record), { key, ...ECDSA_FORMAT }, Buffer.from(signature, 'hex'));
