import { raceDay } from '../../../server/test/support/arrivals';
import { ok, press, screen, server } from '../support';
import { shareAndRead, watchCaptures } from '../support/documents';
import { openRaceScreenAs } from '../support/review';

const CATEGORIES = [
  { name: 'Old birds' },
  { name: 'Young birds', colour: '#2ED573', startOffsetMin: 10 },
  { name: 'Yearlings', colour: '#64B5F6' },
];

test('acceptance 10: a closed race gives a PDF of every category, and a certificate for each winner', async () => {
  const day = await raceDay(server, { categories: CATEGORIES });
  const [old, young] = day.race.categories;
  const winner = await day.enter(day.fancier, old);
  const second = await day.enter(day.fancier, old);
  const rival = await day.rival(90_000);
  await ok(rival.put('/me', { ...rival, displayName: 'Sample Rival' }));
  const youngWinner = await day.enter(rival, young);
  await day.place(winner, '08:20');
  await day.place(youngWinner, '08:30', { from: rival.phone });
  await day.place(second, '08:40');
  await day.control('close', '12:00');

  await openRaceScreenAs(day.admin, day.race, 'results');
  await press('Export PDF');
  const results = await shareAndRead();
  expect(results.name).toMatch(/^Results 2027-03-0\d Sample Race\.pdf$/);
  expect(screen.getByTestId('pdf preview').props.source).toEqual({ uri: results.uri });
  const time = String.raw`\d\d:\d\d:00\.000( on \d Mar)?`;
  const inOrder = [
    'Sample Club Results: Sample Race',
    'Old birds',
    '3 entered · 2 clocked',
    `1 ${winner.ring} Sample Fancier 100,000 ${time} 1250.000 10`,
    `2 ${second.ring} Sample Fancier 100,000 ${time} 1000.000 5`,
    'Young birds',
    `1 ${youngWinner.ring} Sample Rival 90,000 ${time} 1125.000 10`,
    'Yearlings',
    '0 entered · 0 clocked',
    'No bird has a position',
    'Page 1 of 1',
  ];
  expect(results.text).toMatch(new RegExp(inOrder.join('.*')));
  expect(results.text).not.toMatch('Provisional');

  await press('Back');
  const captures = watchCaptures();
  await press('Certificates');
  const certificates = await shareAndRead();
  const showing = (...lines) => expect.arrayContaining(['Sample Race', '1st', ...lines]);
  expect(captures.map(({ lines }) => lines)).toEqual([
    showing('Old birds', winner.ring, 'Sample Fancier', '1250.000 m/min', '100,000 m'),
    showing('Young birds', youngWinner.ring, 'Sample Rival', '1125.000 m/min', '90,000 m'),
  ]);
  const a4 = { width: 595.28, height: 841.89 };
  expect(certificates.pages).toMatchObject([a4, a4]);
  const [first, next] = captures.map(({ jpeg }) => certificates.bytes.indexOf(jpeg));
  expect(first).toBeGreaterThan(0);
  expect(next).toBeGreaterThan(first);
});
