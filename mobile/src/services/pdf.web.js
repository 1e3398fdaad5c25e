export const loadPdfKit = () => import('./pdfKit');

export const readFontFile = async (address) => {
  const response = await fetch(address);
  if (!response.ok) throw new Error('A font did not load. Reload the page.');
  return new Uint8Array(await response.arrayBuffer());
};

/** A browser would take the letters that a font lacks from a serif. */
export const printFontFamily = (family) => `${family}, sans-serif`;
