import { configureStore } from '@reduxjs/toolkit';
import { createResourceSlice } from '../../src/store/createResourceSlice';
import { requestsSlice } from '../../src/store/requestsSlice';

test('whoever waits for a load that a later one overtakes finds the later data', async () => {
  const answers = [];
  const { reducer, resources } = createResourceSlice('sample', {
    list: () => new Promise((resolve) => answers.push(resolve)),
  });
  const store = configureStore({ reducer: { sample: reducer, requests: requestsSlice.reducer } });
  const loadAndRead = async () => {
    await store.dispatch(resources.list.load());
    return resources.list.select(store.getState());
  };

  const readings = Promise.all([loadAndRead(), loadAndRead()]);
  answers[0]('earlier');
  setTimeout(answers[1], 0, 'later');
  expect(await readings).toEqual(['later', 'later']);
});
