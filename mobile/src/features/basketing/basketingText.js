import { formatCount } from '@pigeon-race/rules';

export const tallyOf = (birds) => ({
  birds: birds.length,
  basketed: birds.filter(({ basketed }) => basketed).length,
  sealed: birds.filter(({ sealed }) => sealed).length,
});

export const tallyText = ({ birds, basketed, sealed }) =>
  `${formatCount(basketed)} of ${formatCount(birds)} basketed · ${formatCount(sealed)} sealed`;

export const NOBODY_ENTERED = {
  icon: 'basket-outline',
  title: 'No bird is entered',
  message: 'Birds appear here as members enrol them.',
};
