import { phone } from '../phone';
import { CachesDirectoryPath } from './fs';

const fileAt = ({ url, title, type }) => {
  const path = url.replace('file://', '');
  if (!path.startsWith(CachesDirectoryPath) || !phone.files.has(path)) {
    throw new Error(`Failed to find configured root that contains ${path}`);
  }
  return { uri: url, name: title, type, bytes: phone.files.get(path) };
};

export default {
  open: async ({ message, failOnCancel = true, ...file }) => {
    const shared = file.url ? fileAt(file) : { message };
    if (phone.pickerCancels && failOnCancel) throw new Error('User did not share');
    if (!phone.pickerCancels) phone.shared.push(shared);
    return { success: !phone.pickerCancels };
  },
};
