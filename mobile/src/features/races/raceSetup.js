import { unusedColour } from './categoryColours';

/** A club's categories mostly score alike, so a new one starts from the one above it. */
export const newCategory = (others) => ({
  pointsLadder: '10, 5, 2',
  maxPerMember: '',
  maxTotal: '',
  ...others.at(-1),
  id: null,
  startOffsetMin: 0,
  name: '',
  colour: unusedColour(others),
});

export const NEW_RACE = {
  name: '',
  liberation: '',
  startAt: null,
  endAt: null,
  categories: [newCategory([])],
};

/** A saved race, as its form shows it. */
export const setupOf = ({ name, liberation, startAt, endAt, categories }) => ({
  name,
  liberation,
  startAt,
  endAt,
  categories: categories.map((category) => ({
    ...category,
    pointsLadder: category.pointsLadder.join(', '),
  })),
});
