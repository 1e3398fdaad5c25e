/** What was stored as JSON in that version of its format, or null if it is anything else. */
export const parseStored = (text, version) => {
  try {
    const value = JSON.parse(text);
    return value.version === version ? value : null;
  } catch {
    return null;
  }
};
