import { canvasToJpeg } from './canvas.web';

export const snapshotView = async (ref, { width }) => {
  const { default: html2canvas } = await import('html2canvas-pro');
  await document.fonts.ready;
  const view = ref.current;
  const scale = width / view.getBoundingClientRect().width;
  const canvas = await html2canvas(view, { scale, logging: false });
  return canvasToJpeg(canvas, 0.92);
};
