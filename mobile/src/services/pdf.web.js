export const loadPdfKit = () => import('./pdfKit');

export const readFontFile = async (address) => {
  const response = await fetch(address);
  if (!response.ok) throw new Error('A font did not load. Reload the page.');
  return new Uint8Array(await response.arrayBuffer());
};

/** Left to choose a Tamil font, a canvas can pick one that has only the word's first letter. */
export const printFontFamily = (family) => `${family}, PrintTamil, PrintDevanagari, sans-serif`;
