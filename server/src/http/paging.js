import { field, LIMITS } from '#rules';

const DEFAULT_PAGE_SIZE = 50;

export const optionalCount = (label) => field.wholeNumber(label, 0, 2 ** 31 - 1).notRequired();

export const pageQuery = field.shape({
  limit: field.wholeNumber('limit', 1, LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
  offset: field.wholeNumber('offset', 0, 2 ** 31 - 1).default(0),
});

export const paged = { querystring: pageQuery };
export const searched = { querystring: pageQuery.shape({ search: field.optionalText('search') }) };

export const countOf = async (query) => {
  const counting = query.clearSelect().clearOrderBy();
  const { total } = await counting.select(({ fn }) => fn.countAll().as('total')).executeTakeFirst();
  return total;
};

/** One page of an ordered Kysely query, with each row passed through `present`, which may be async. */
export const pageOf = async (query, { limit, offset }, present = (row) => row) => {
  const rows = await query.limit(limit).offset(offset).execute();
  const isWhole = offset === 0 && rows.length < limit;
  const items = await Promise.all(rows.map(present));
  return { items, total: isWhole ? rows.length : await countOf(query) };
};

export const slicePage = (items, { limit, offset }) => ({
  items: items.slice(offset, offset + limit),
  total: items.length,
});
