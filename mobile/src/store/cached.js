import { freeze } from '@reduxjs/toolkit';
import { createTransform, persistReducer } from 'redux-persist';
import { cacheStorage } from '../services/storage';

// A slice is one row, and Android cannot read a row of 2 MB.
const BUDGET_BYTES = 1_300_000;

// A Tamil letter takes three bytes.
const bytesOf = (text) => text.replace(/[^ -~]/g, '...').length;

const sizes = new WeakMap();

const weigh = (value) => {
  if (!sizes.has(value)) sizes.set(value, bytesOf(JSON.stringify(value)) + 1);
  return sizes.get(value);
};

/** A list is measured by its items, so that adding a page measures only that page. */
const sizeOf = (data) => {
  if (!data.items) return weigh(data);
  if (!sizes.has(data)) {
    const rest = weigh({ ...data, items: [] });
    sizes.set(
      data,
      data.items.reduce((total, item) => total + weigh(item), rest),
    );
  }
  return sizes.get(data);
};

/** A list too long to keep whole keeps its head, which is what a reader wants of a result. */
const shortened = (data, budget) => {
  let room = budget / 2;
  const count = data.items.findIndex((item) => (room -= weigh(item)) < 0);
  return { ...data, items: data.items.slice(0, count) };
};

const newestThatFit = (entries) => {
  let budget = BUDGET_BYTES;
  const kept = [];
  for (const [key, whole] of Object.entries(entries).reverse()) {
    const data = sizeOf(whole) > BUDGET_BYTES && whole.items ? shortened(whole, budget) : whole;
    if (sizeOf(data) <= budget) {
      budget -= sizeOf(data);
      kept.unshift([key, data]);
    }
  }
  return Object.fromEntries(kept);
};

// What has just been read is already stored, and fitted when it was written.
const asRead = new WeakSet();

const fitted = (entries) => (asRead.has(entries) ? entries : newestThatFit(entries));

const opened = (entries) => {
  // Immer walks every row of whatever is not frozen.
  Object.values(entries).forEach((data) => freeze(data));
  asRead.add(entries);
  return entries;
};

const withinBudget = createTransform(fitted, opened, { whitelist: ['entries'] });

/** Left to itself, redux-persist encodes a row twice over, and writes it back at every launch. */
const rows = {
  getItem: async (key) => JSON.parse(await cacheStorage.getItem(key)),
  setItem: async (key, state) => {
    if (!asRead.has(state.entries)) await cacheStorage.setItem(key, JSON.stringify(state));
  },
};

const AS_IS = { serialize: false, deserialize: false };

/** Keeps a resource slice readable offline. Never for anything that must not be lost. */
export const cached = ({ name, reducer }) =>
  persistReducer(
    { key: name, version: 1, storage: rows, timeout: 0, transforms: [withinBudget], ...AS_IS },
    reducer,
  );
