import { bitmapToJpeg } from './jpeg.web';

const chooseFile = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

export const pickPhoto = async () => {
  const file = await chooseFile();
  if (!file) return null;
  const image = await createImageBitmap(file).catch(() => {
    throw new Error('That photo could not be opened.');
  });
  const bytes = await bitmapToJpeg(image);
  return { uri: URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })) };
};
