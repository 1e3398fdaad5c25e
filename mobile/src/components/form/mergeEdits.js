// A field holds 2024 until it is typed over, and "2024" after.
const asTyped = (_, value) => (value && typeof value === 'object' ? value : String(value ?? ''));

export const readsAlike = (a, b) => JSON.stringify(a, asTyped) === JSON.stringify(b, asTyped);

const isListOfRecords = (value) => Array.isArray(value) && value.some((item) => item?.id);

/** An item that both sides added under one name is one item, as after a save whose reply was lost. */
const mergeLists = (before, mine, theirs, path, clashes) => {
  const find = (items, { id }) => items.find((item) => item.id === id);
  const mineOf = (their) =>
    find(before, their)
      ? find(mine, their)
      : (mine.find(({ id, name }) => !id && name === their.name) ?? their);

  const kept = theirs.filter(mineOf).map((their, index) => {
    const own = { ...mineOf(their), id: their.id };
    return mergeRecords(find(before, their) ?? their, own, their, `${path}.${index}.`, clashes);
  });
  const matched = theirs.map(mineOf);
  const onlyMine = mine.filter(
    (item) => !matched.includes(item) && !(item.id && readsAlike(item, find(before, item))),
  );
  return [...kept, ...onlyMine.map((item) => ({ ...item, id: null }))];
};

const mergeValues = (before, mine, theirs, path, clashes) => {
  if (readsAlike(mine, before)) return theirs;
  if (readsAlike(theirs, before) || readsAlike(theirs, mine)) return mine;
  if (isListOfRecords(theirs)) return mergeLists(before, mine, theirs, path, clashes);
  clashes.push(path);
  return mine;
};

const mergeRecords = (before, mine, theirs, prefix, clashes) =>
  Object.fromEntries(
    Object.keys({ ...mine, ...theirs }).map((name) => [
      name,
      mergeValues(before[name], mine[name], theirs[name], prefix + name, clashes),
    ]),
  );

/**
 * Joins two sets of changes to a form's values, field by field, and item by item in a list whose
 * items have ids. Where both changed a field, `mine` stands and its path is in `clashes`.
 */
export const mergeEdits = (before, mine, theirs) => {
  const clashes = [];
  return { values: mergeRecords(before, mine, theirs, '', clashes), clashes };
};
