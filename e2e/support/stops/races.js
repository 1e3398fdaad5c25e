import { DAY } from '#rules';
import { press, see } from '../browser.js';

const scrollTo = (name) => (page) =>
  page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

const choose = (name) => (page) => page.getByRole('button', { name }).first().click();

const inDays = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 16);

const postpone = async (page) => {
  await press(page, /Postpone/);
  await page.getByLabel('New start').fill(inDays(8));
  await page.getByLabel('New end').fill(inDays(10));
  await page.getByLabel('Reason').fill('Sample reason: storms along the coast');
  await press(page, 'Postpone the race');
  await scrollTo('Corrections')(page);
  await page
    .getByText(/^It moved from/)
    .last()
    .scrollIntoViewIfNeeded();
};

const spanNights = async (page) => {
  await page.getByLabel('End', { exact: true }).fill(inDays(3));
  await page.getByLabel('Dark from').first().fill('19:00');
  await scrollTo('Nights')(page);
};

const previewMove = async (page) => {
  await page.getByLabel('Where the birds went up').fill('11.5, 78.2');
  await page.getByLabel('Reason').fill('Sample reason');
  await press(page, 'Save liberation point');
  await see(page, 'The leading places would change');
};

const creditAnother = async (page) => {
  await choose(/TN-/)(page);
  await see(page, /^Which bird was it/);
  await choose(/TN-/)(page);
};

export const stopsOf = ({ open, live, closed }, hasBirds) => ({
  admin: [
    ['put-right', `/races/${live.id}`, scrollTo('Put something right')],
    ['race-open-admin', `/races/${open.id}`, scrollTo('For admins')],
    ['call-off', `/races/${live.id}`, (page) => press(page, /Call the race off/)],
    ['race-copy', `/race-form?copyId=${closed.id}`],
    ['nights', `/races/${live.id}/times`, spanNights],
    ['postpone', `/races/${open.id}/postpone`],
    ['race-postponed', `/races/${open.id}`, postpone],
    ['race-corrections', `/races/${open.id}`, scrollTo('Times')],
    ['liberation', `/races/${live.id}/liberation`],
    ['loft-pin-choice', `/races/${live.id}/loft-pin`],
    ['hand-time-choice', `/races/${live.id}/hand-time`],
    ['wrong-bird-choice', `/races/${live.id}/credit`],
    ...(hasBirds
      ? [
          ['correction-preview', `/races/${live.id}/liberation`, previewMove],
          ['loft-pin', `/races/${live.id}/loft-pin`, choose(/\d m$/)],
          ['hand-time', `/races/${live.id}/hand-time`, choose(/TN-/)],
          ['credit', `/races/${live.id}/credit`, creditAnother],
        ]
      : []),
  ],
});
