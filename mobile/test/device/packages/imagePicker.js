import { writeTemporaryJpeg } from '../jpeg';
import { phone } from '../phone';

// The real picker never rejects: it resolves with an error code.
export const launchImageLibrary = async () =>
  phone.pickerCancels
    ? { didCancel: true }
    : writeTemporaryJpeg().then(
        (path) => ({ assets: [{ uri: `file://${path}`, type: 'image/jpeg' }] }),
        ({ message }) => ({ errorCode: 'others', errorMessage: message }),
      );
