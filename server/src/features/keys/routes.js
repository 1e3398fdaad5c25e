import { field } from '#rules';
import { signedIn } from '../../http/access.js';
import { registerKey } from './service.js';

const keySchema = field.shape({
  publicKey: field
    .verbatim('public key')
    .matches(/^04[0-9a-f]{128}$/i, 'The public key must be an uncompressed P-256 point in hex.')
    .required('Give the public key.'),
});

export const keyRoutes = async (app, context) => {
  app.put(
    '/keys/:keyId',
    { access: signedIn, schema: { body: keySchema } },
    ({ user, sessionId, params, body }) =>
      registerKey(
        context,
        { userId: user.id, sessionId },
        params.keyId,
        body.publicKey.toLowerCase(),
      ),
  );
};
