import * as icons from 'virtual:used-icons';
import { SCRIPTS } from '../src/services/pdfKitScripts';
import { fonts } from '../src/theme/theme';

// Left to choose a font for these scripts, a browser can pick one with only a word's first letter.
// A style sheet, since html2canvas lays a certificate out in a copy of the page.
const faceOf = (family, { file, block }) => `@font-face {
  font-family: ${family};
  font-display: swap;
  src: url('${file}');
  unicode-range: U+${block.join('-')}, U+200C-200D;
}`;

const declareScriptFonts = () => {
  const sheet = document.createElement('style');
  sheet.textContent = Object.values(fonts)
    .flatMap((family) => SCRIPTS.map((script) => faceOf(family, script)))
    .join('\n');
  document.head.append(sheet);
};

/** The typeface and the icons load while the app starts, so that its first screen is laid out once. */
export const loadFonts = () => {
  document.fonts.add(new FontFace(icons.fontFamily, `url(${icons.fontUrl})`, { display: 'block' }));
  document.fonts.forEach((face) => face.load().catch(() => {}));
  // Only now, since these are to load when a name needs them.
  declareScriptFonts();
};
