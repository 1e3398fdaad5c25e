/** A cache that belongs to one open database, and goes when that does. */
export const perDatabase = (create) => {
  const caches = new WeakMap();
  return (db) => {
    if (!caches.has(db)) caches.set(db, create());
    return caches.get(db);
  };
};
