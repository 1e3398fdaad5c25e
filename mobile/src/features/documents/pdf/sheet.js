import { PAGE } from './openPdf';

export const MARGIN = 36;

export const FULL_WIDTH = { x: MARGIN, width: PAGE.width - 2 * MARGIN };

export const INK = { muted: '#444444', rule: '#BBBBBB', band: '#EBEBEB' };

export const STYLE = {
  title: { size: 22, bold: true },
  heading: { size: 14, bold: true },
  strong: { size: 10, bold: true },
  body: { size: 9.5 },
  small: { size: 8, colour: INK.muted },
};
