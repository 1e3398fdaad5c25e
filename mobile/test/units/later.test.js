import { afterFrame } from '../../src/utils/later';

const frameOver = () => new Promise((resolve) => afterFrame(resolve));

test('work left for after the frame runs once, and not in that frame', async () => {
  const order = [];
  afterFrame(() => order.push('work'));
  requestAnimationFrame(() => order.push('frame'));
  await frameOver();
  expect(order).toEqual(['frame', 'work']);
});

test.each([
  ['before the frame', (cancel) => cancel()],
  ['in the frame', (cancel) => requestAnimationFrame(cancel)],
])('it can be cancelled %s', async (_, when) => {
  const work = jest.fn();
  when(afterFrame(work));
  await frameOver();
  expect(work).not.toHaveBeenCalled();
});
