// Prints the pages of the PDF on standard input. It runs apart, since Jest cannot load PDF.js.
import { buffer } from 'node:stream/consumers';
import { getDocumentProxy } from 'unpdf';

const bytes = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocumentProxy(bytes, { stopAtErrors: true, verbosity: 0 });

const readPage = async (_, index) => {
  const page = await pdf.getPage(index + 1);
  const { items } = await page.getTextContent();
  const [, , width, height] = page.view;
  const pieces = items
    .filter(({ str }) => str.trim())
    .map(({ str, transform: [, , , , left, y], width: length }) => ({
      text: str,
      left,
      right: left + length,
      top: height - y,
    }));
  return { width, height, pieces, text: pieces.map(({ text }) => text.trim()).join(' ') };
};

console.log(JSON.stringify(await Promise.all(Array.from({ length: pdf.numPages }, readPage))));
