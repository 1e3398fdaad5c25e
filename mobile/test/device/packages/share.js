import { phone } from '../phone';
import { CachesDirectoryPath } from './fs';

export default {
  open: async ({ url, title, failOnCancel = true }) => {
    const path = url.replace('file://', '');
    if (!path.startsWith(CachesDirectoryPath) || !phone.files.has(path)) {
      throw new Error(`Failed to find configured root that contains ${path}`);
    }
    if (phone.pickerCancels && failOnCancel) throw new Error('User did not share');
    if (!phone.pickerCancels)
      phone.shared.push({ uri: url, name: title, bytes: phone.files.get(path) });
    return { success: !phone.pickerCancels };
  },
};
