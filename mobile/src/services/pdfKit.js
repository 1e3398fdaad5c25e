// Large, so only pdf.js loads it, on first use. A font is its bytes in base64 on a phone
// (babel.pdf.js), and its address in a browser.
import latin from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import devanagari from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import tamil from '@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf';
import bold from '@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf';

export { create as openFont } from 'fontkit';
export { default as PDFDocument } from 'pdfkit';
export { toBytes } from 'pdfkit/output';

export const FONT_FILES = { latin, tamil, devanagari, bold };
