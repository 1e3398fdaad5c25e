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

const sheet = document.createElement('style');
sheet.textContent = Object.values(fonts)
  .flatMap((family) => SCRIPTS.map((script) => faceOf(family, script)))
  .join('\n');
document.head.append(sheet);
