import { createTransform, persistReducer } from 'redux-persist';
import { cacheStorage } from '../services/storage';

// A slice is one row, and Android cannot read a row of 2 MB. Escaping adds about a fifth.
const BUDGET_CHARS = 1_100_000;

const sizes = new WeakMap();

const sizeOf = (data) => {
  if (!sizes.has(data)) sizes.set(data, JSON.stringify(data).length);
  return sizes.get(data);
};

/** A list too long to keep whole keeps its head, which is what a reader wants of a result. */
const shortened = (data, budget) => {
  const share = budget / sizeOf(data) / 2;
  return { ...data, items: data.items.slice(0, Math.floor(data.items.length * share)) };
};

const newestThatFit = (entries) => {
  let budget = BUDGET_CHARS;
  const kept = [];
  for (const [key, whole] of Object.entries(entries).reverse()) {
    const data = sizeOf(whole) > BUDGET_CHARS && whole.items ? shortened(whole, budget) : whole;
    if (sizeOf(data) <= budget) {
      budget -= sizeOf(data);
      kept.unshift([key, data]);
    }
  }
  return Object.fromEntries(kept);
};

const withinBudget = createTransform(newestThatFit, null, { whitelist: ['entries'] });

/** Keeps a resource slice readable offline. Never for anything that must not be lost. */
export const cached = ({ name, reducer }) =>
  persistReducer(
    { key: name, version: 1, storage: cacheStorage, timeout: 0, transforms: [withinBudget] },
    reducer,
  );
