import { see } from '../browser.js';

export const stopsOf = ({ live, closed }) => ({
  fancier: [['results-text', `/races/${live.id}/text`, (page) => see(page, 'Times are in')]],
  admin: [
    ['results-admin', `/races/${closed.id}/results`],
    ['results-csv', `/races/${closed.id}/csv`, (page) => see(page, 'ready to share')],
    [
      'basketing-sheet',
      `/races/${live.id}/basketing-sheet`,
      (page) => see(page, /Share or print|No birds are entered/),
    ],
  ],
});
