import { bitmapToJpeg } from './jpeg.web';

export const snapshotView = async (ref, { width }) => {
  const { default: html2canvas } = await import('html2canvas-pro');
  await document.fonts.ready;
  const view = ref.current;
  const scale = width / view.getBoundingClientRect().width;
  const canvas = await html2canvas(view, { scale, logging: false });
  return bitmapToJpeg(await createImageBitmap(canvas), { longestSide: Infinity, quality: 0.92 });
};
