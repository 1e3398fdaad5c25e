// Large, so only pdf.js loads it, on first use.
import latin from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import bold from '@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf';
import { registerStdFonts } from 'pdfkit';
import Helvetica from 'pdfkit/standard-fonts/Helvetica';

export { create as openFont } from 'fontkit';
export { PDFDocument } from 'pdfkit';
export { toBytes } from 'pdfkit/output';
export { SCRIPTS } from './pdfKitScripts';

registerStdFonts(Helvetica);

export const FONT_FILES = { latin, bold };
