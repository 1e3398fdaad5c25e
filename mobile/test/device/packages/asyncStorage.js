import { phone } from '../phone';

export const createAsyncStorage = (database) => {
  const rows = () => (phone.databases[database] ??= new Map());
  return {
    getItem: async (key) => {
      await phone.intercept(`${database}.getItem`, key);
      return rows().get(key) ?? null;
    },
    setItem: async (key, value) => {
      if (typeof value !== 'string') throw new TypeError(`The value of ${key} is not a string`);
      await phone.beforeWrite(`${database}.setItem`, key, value.length);
      rows().set(key, value);
    },
    removeItem: async (key) => {
      await phone.intercept(`${database}.removeItem`, key);
      rows().delete(key);
    },
    getAllKeys: async () => {
      await phone.intercept(`${database}.getAllKeys`);
      return [...rows().keys()];
    },
  };
};
