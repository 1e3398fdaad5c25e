const AT_ONCE = 64;

/** Like mapping with Promise.all, without opening every file of a season at once. */
export const inBatches = async (items, work) => {
  const results = [];
  for (let from = 0; from < items.length; from += AT_ONCE) {
    results.push(...(await Promise.all(items.slice(from, from + AT_ONCE).map(work))));
  }
  return results;
};
