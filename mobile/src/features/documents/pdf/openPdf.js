import { loadPdfKit } from '../../../services/pdf';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89 };

/** An empty document. `finish` gives its bytes. */
export const openPdf = async ({ title, madeAt }) => {
  const { PDFDocument, toBytes } = await loadPdfKit();
  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: null,
    autoFirstPage: false,
    info: { Title: title, CreationDate: new Date(madeAt) },
  });
  const bytes = toBytes(doc);
  return {
    doc,
    finish: () => {
      doc.end();
      return bytes;
    },
  };
};
