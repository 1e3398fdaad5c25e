export const shareDocument = async ({ uri, name }) => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
};

/** A laptop's browser may have no share sheet. Gives `{ copied: true }` if it copied instead. */
export const shareText = async (text) => {
  if (navigator.share) {
    return navigator.share({ text }).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  if (!navigator.clipboard) throw new Error('Select the text, and copy it.');
  await navigator.clipboard.writeText(text);
  return { copied: true };
};
