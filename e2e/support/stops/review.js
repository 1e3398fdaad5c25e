import { press, see } from '../browser.js';

const enlarge = async (page) => {
  await page
    .getByRole('button', { name: /^Enlarge the photo/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Approve' }).last().click({ trial: true });
};

const nextInViewer = async (page) => {
  await enlarge(page);
  await press(page, 'Next arrival');
};

const typeSeal = async (page) => {
  await page
    .getByRole('button', { name: /^Reseal/ })
    .first()
    .click();
  await page.getByLabel(/^Seal of/).fill('4821');
};

export const stopsOf = ({ fancier, open, live, waiting, byHand, busy = live }, hasBirds) => ({
  admin: [
    ['basketing', `/races/${open.id}/basketing`],
    ...(hasBirds
      ? [
          ['basketing-live', `/races/${busy.id}/basketing`],
          ['basketing-loft', `/races/${busy.id}/basketing/${fancier.id}`],
          ['basketing-seal', `/races/${live.id}/basketing/${fancier.id}`, typeSeal],
          ['review-card', `/races/${live.id}/review/${waiting.id}`, (page) => see(page, 'Seal')],
          ['review-viewer', `/races/${live.id}/review`, enlarge],
          ['review-viewer-next', `/races/${live.id}/review`, nextInViewer],
        ]
      : []),
    ...(byHand ? [['review-by-hand', `/races/${live.id}/review/${byHand.id}`]] : []),
  ],
});
