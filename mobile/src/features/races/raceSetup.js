import { FLAG_LIMITS } from '@pigeon-race/rules';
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
  nights: [],
  reportWithinMin: FLAG_LIMITS.reportWithinMin,
  categories: [newCategory([])],
};

/** A saved race, as its form shows it. */
export const setupOf = ({
  name,
  liberation,
  startAt,
  endAt,
  nights,
  reportWithinMin,
  categories,
}) => ({
  name,
  liberation,
  startAt,
  endAt,
  nights: nights ?? NEW_RACE.nights,
  reportWithinMin: reportWithinMin ?? NEW_RACE.reportWithinMin,
  categories: categories.map((category) => ({
    id: category.id,
    name: category.name,
    colour: category.colour,
    startOffsetMin: category.startOffsetMin,
    maxPerMember: category.maxPerMember,
    maxTotal: category.maxTotal,
    pointsLadder: category.pointsLadder.join(', '),
  })),
});

/** A new race with the categories, ladders and reporting limit of another. */
export const copyOf = (race) => {
  const { reportWithinMin, categories } = setupOf(race);
  return {
    ...NEW_RACE,
    reportWithinMin,
    categories: categories.map((category) => ({ ...category, id: null })),
  };
};
