import { newJpeg } from '../jpeg';

export const captureRef = async (ref) => {
  if (!ref?.current) throw new Error('ref.current is null');
  return newJpeg().toString('base64');
};
