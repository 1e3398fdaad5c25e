import { LIMITS } from '@pigeon-race/rules';
import { ApiError } from './ApiError';
import { api } from './index';

const TRIES = 3;
// Enough to learn that a held list has not changed, and the whole of most lists if it has.
const HEAD = 200;

/** A longer list takes more pages if it has changed, and one row is enough to learn that. */
const firstPageSize = (held) => {
  if (held?.revision === undefined) return LIMITS.pageSize;
  return held.items.length > HEAD ? 1 : HEAD;
};

const readPages = async (path, { params, count, held, mayShift, onProgress }) => {
  const pageAt = (offset, most = LIMITS.pageSize) =>
    api.get(path, {
      params: { ...params, offset, limit: Math.min(count - offset, most) },
    });

  const first = await pageAt(0, firstPageSize(held));
  const unchanged = first.revision !== undefined && first.revision === held?.revision;
  let items = unchanged && held.items.length > first.items.length ? held.items : first.items;
  while (items.length < Math.min(count, first.total)) {
    onProgress?.(items.length, first.total);
    const page = await pageAt(items.length);
    if (page.revision !== first.revision && !mayShift) return null;
    if (page.items.length === 0) break;
    items = items.concat(page.items);
  }
  return { ...first, items };
};

/**
 * The first `count` items of a paged list (all, by default) as one page. Pages of different
 * revisions are joined only with `mayShift`, and those of `held` are not fetched again while its
 * revision stands.
 */
export const getPages = async (path, { count = Infinity, ...options } = {}) => {
  for (let tries = 0; tries < TRIES; tries += 1) {
    const list = await readPages(path, { count, ...options });
    if (list) return list;
  }
  throw new ApiError('unavailable', { message: 'The list kept changing as it loaded. Try again.' });
};
