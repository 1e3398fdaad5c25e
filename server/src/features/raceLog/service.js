import { pageOf } from '../../http/paging.js';
import { shownLog } from './queries.js';

export const readLog = ({ db }, raceId, query) =>
  pageOf(shownLog(db, raceId, query.arrivalId), query, (line) => ({
    ...line,
    detail: JSON.parse(line.detail),
  }));
