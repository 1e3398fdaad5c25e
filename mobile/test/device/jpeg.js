import { randomUUID } from 'node:crypto';
import { phone } from './phone';

const GREY_PICTURE = Buffer.from(
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBk' +
    'eFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2Nj' +
    'Y2NjY2NjY2P/wAARCAAYACADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAA' +
    'AAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKAA' +
    'AAAAAA//2Q==',
  'base64',
);

/** A real JPEG, made different from every other by a comment segment. */
export const newJpeg = () => {
  const comment = Buffer.from(randomUUID());
  const marker = Buffer.from([0xff, 0xfe, 0, comment.length + 2]);
  return Buffer.concat([GREY_PICTURE.subarray(0, 2), marker, comment, GREY_PICTURE.subarray(2)]);
};

export const writeTemporaryJpeg = async () => {
  const path = `/app/tmp/${randomUUID()}.jpg`;
  const bytes = newJpeg();
  await phone.beforeWrite('capture', path, bytes.length);
  phone.files.set(path, bytes);
  return path;
};
