export const loadPdfKit = () => import('./pdfKit');

export const readFontFile = async (address) => {
  const response = await fetch(address);
  if (!response.ok) throw new Error('A font did not load. Reload the page.');
  return new Uint8Array(await response.arrayBuffer());
};
