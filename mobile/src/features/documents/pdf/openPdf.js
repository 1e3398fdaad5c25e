import { loadPdfKit, readFontFile } from '../../../services/pdf';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89 };

/** An empty document. `finish` gives its bytes; `loadFonts` gives the fonts by name. */
export const openPdf = async ({ title, madeAt }) => {
  const { PDFDocument, FONT_FILES, openFont, toBytes } = await loadPdfKit();
  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: null,
    autoFirstPage: false,
    info: { Title: title, CreationDate: new Date(madeAt) },
  });
  const bytes = toBytes(doc);

  const loadFont = async ([name, file]) => [name, openFont(await readFontFile(file))];
  return {
    doc,
    loadFonts: async () =>
      Object.fromEntries(await Promise.all(Object.entries(FONT_FILES).map(loadFont))),
    finish: () => {
      doc.end();
      return bytes;
    },
  };
};
