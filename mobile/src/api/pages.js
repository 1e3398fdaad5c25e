import { LIMITS } from '@pigeon-race/rules';
import { ApiError } from './ApiError';
import { api } from './index';

const TRIES = 3;

const readPages = async (path, { params, count, held, onProgress }) => {
  const pageAt = (offset) =>
    api.get(path, {
      params: { ...params, offset, limit: Math.min(count - offset, LIMITS.pageSize) },
    });

  const first = await pageAt(0);
  const unchanged = first.revision !== undefined && first.revision === held?.revision;
  let items = unchanged && held.items.length > first.items.length ? held.items : first.items;
  while (items.length < Math.min(count, first.total)) {
    onProgress?.(items.length, first.total);
    const page = await pageAt(items.length);
    if (page.revision !== first.revision) return null;
    if (page.items.length === 0) break;
    items = items.concat(page.items);
  }
  return { ...first, items };
};

/**
 * The first `count` items of a paged list (all, by default) as one page. Pages of different
 * revisions are never joined, and those of `held` are not fetched again while its revision stands.
 */
export const getPages = async (path, { count = Infinity, ...options } = {}) => {
  for (let tries = 0; tries < TRIES; tries += 1) {
    const list = await readPages(path, { count, ...options });
    if (list) return list;
  }
  throw new ApiError('unavailable', { message: 'The list kept changing as it loaded. Try again.' });
};
