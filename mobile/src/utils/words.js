import { formatCount } from '@pigeon-race/rules';

export const countOf = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

export const capitalise = (word) => word.charAt(0).toUpperCase() + word.slice(1);
