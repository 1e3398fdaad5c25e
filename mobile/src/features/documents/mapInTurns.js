const LONGEST_TURN_MS = 25;

/** Maps in short turns, so that the screen can draw and answer in between. */
export const mapInTurns = async (items, change, onProgress) => {
  const changed = [];
  let turnEndsAt = 0;
  for (const [index, item] of items.entries()) {
    if (performance.now() > turnEndsAt) {
      onProgress(index / items.length);
      await new Promise((resume) => setTimeout(resume));
      turnEndsAt = performance.now() + LONGEST_TURN_MS;
    }
    changed.push(change(item, index));
  }
  return changed;
};
