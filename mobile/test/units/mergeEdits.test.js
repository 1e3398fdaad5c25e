import { mergeEdits } from '../../src/components/form/mergeEdits';

const [A, B, C] = ['a', 'b', 'c'].map((id) => ({ id, name: id.toUpperCase(), limit: 5 }));
const NEW = { id: null, name: 'New', limit: '9' };

const mergeLists = (before, mine, theirs) => {
  const { values, clashes } = mergeEdits({ list: before }, { list: mine }, { list: theirs });
  return [values.list, clashes];
};

test('each field goes to whoever changed it, and to me if both did', () => {
  const before = { name: 'Old', year: 2024, colour: 'Blue', place: { lat: 1, lng: 2 } };
  const mine = { name: 'Mine', year: '2024', colour: 'Red', place: { lat: 3, lng: 2 } };
  const theirs = { name: 'Old', year: 2025, colour: 'Red', place: { lat: 1, lng: 4 } };
  expect(mergeEdits(before, mine, theirs)).toEqual({
    values: { ...mine, year: 2025 },
    clashes: ['place'],
  });
});

test('items that either side added or removed are added or removed', () => {
  expect(mergeLists([A, B], [B, NEW], [A, B, C])).toEqual([[B, C, NEW], []]);
  expect(mergeLists([A, B], [A, B, NEW], [B])).toEqual([[B, NEW], []]);
});

test('an item is merged by field, and a clash has its place in the merged list', () => {
  const mine = [A, { ...B, name: 'Mine', limit: '6' }];
  expect(mergeLists([A, B], mine, [{ ...B, limit: 7 }])).toEqual([[mine[1]], ['list.0.limit']]);
});

test('an item that I changed and they removed stays, as a new one', () => {
  const changed = { ...B, limit: '6' };
  expect(mergeLists([A, B], [A, changed], [A])[0]).toEqual([A, { ...changed, id: null }]);
});

test('my own new item, saved with the reply lost, is not added twice', () => {
  const saved = { id: 'n', name: 'New', limit: 9 };
  expect(mergeLists([A], [A, NEW], [A, saved])).toEqual([[A, saved], []]);
});
