import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { cacheStorage } from '../../src/services/storage';
import { cached } from '../../src/store/cached';
import { createResourceSlice } from '../../src/store/createResourceSlice';
import { phone } from '../device';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const slice = createResourceSlice('sample', { list: null });
const { list } = slice.resources;

const listOf = (total, text) => ({
  total,
  items: Array.from({ length: total }, (_, id) => ({ id, text })),
});

/** Launches, puts each of `lists`, and gives the state once it is written. */
const launchAndPut = async (lists = {}) => {
  const store = configureStore({ reducer: { sample: cached(slice) }, middleware: () => [] });
  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  Object.entries(lists).forEach(([name, data]) => store.dispatch(list.put(name, data)));
  await persistor.flush();
  return store.getState();
};

beforeEach(() => phone.reset());
afterEach(() => jest.restoreAllMocks());

test('a launch reads the cache and writes nothing back, until something changes', async () => {
  await launchAndPut({ first: listOf(3, 'Sample') });
  const write = jest.spyOn(cacheStorage, 'setItem');
  write.mockClear();
  expect(list.select(await launchAndPut(), 'first')).toEqual(listOf(3, 'Sample'));
  expect(write).not.toHaveBeenCalled();

  await launchAndPut({ first: listOf(4, 'Sample') });
  expect(list.select(await launchAndPut(), 'first').total).toBe(4);
});

test.each(['Sample', 'மாதிரி'])('a list too long for a row keeps its head: %s', async (word) => {
  const long = listOf(5000, word.repeat(80));
  await launchAndPut({ older: listOf(3, word), long });
  const state = await launchAndPut();
  const { items, total } = list.select(state, 'long');
  expect(items.length).toBeGreaterThan(400);
  expect([items, total]).toEqual([long.items.slice(0, items.length), 5000]);
  expect(list.select(state, 'older').total).toBe(3);
});

test('a row of Tamil text stays small enough for Android, and keeps the newest', async () => {
  const chat = listOf(200, 'ம'.repeat(500));
  await launchAndPut(Object.fromEntries([...'abcdefghij'].map((name) => [name, chat])));
  const row = await cacheStorage.getItem('persist:sample');
  expect(Buffer.byteLength(row)).toBeLessThan(ANDROID_ROW_BYTES);
  const state = await launchAndPut();
  expect([list.select(state, 'a'), list.select(state, 'j')]).toEqual([undefined, chat]);
});
