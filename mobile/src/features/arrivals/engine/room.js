/**
 * The device's storage and files, with `withRoom(task)`. A write that fails gives up the room held
 * in reserve, and is tried once more. Any failure counts, since each system words a full disk in
 * its own way and in the user's language.
 */
export const drawingOnReserve = ({ storage, files }) => {
  const withRoom = async (task) => {
    try {
      return await task();
    } catch (error) {
      await files.releaseReserve().catch(() => Promise.reject(error));
      return task();
    }
  };
  return {
    withRoom,
    files: { ...files, keepPhoto: (shot, name) => withRoom(() => files.keepPhoto(shot, name)) },
    storage: {
      getItem: (key) => storage.getItem(key),
      getAllKeys: () => storage.getAllKeys(),
      removeItem: (key) => withRoom(() => storage.removeItem(key)),
      setItem: (key, text) => withRoom(() => storage.setItem(key, text)),
    },
  };
};
