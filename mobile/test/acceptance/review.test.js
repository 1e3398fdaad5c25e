import { raceDay } from '../../../server/test/support/arrivals';
import { openAppAs, press, screen, see, server, within } from '../support';
import { findRow, meanwhile } from '../support/review';

const openRaceAsAdmin = async ({ admin }) => {
  await openAppAs(admin);
  await press(/Sample Race/);
};

const approveAndOpenResults = async (arrival, velocity) => {
  await press(/^Review arrivals/);
  await see('Position 1 if approved');
  await press('Approve');
  await see(`${arrival.ring} approved: ${velocity} m/min, position 1`);
  await press('See the results');
  const row = within(await findRow(arrival));
  expect(row.getByText(velocity)).toBeVisible();
  expect(row.getByLabelText('Position 1')).toBeVisible();
  return row;
};

test('acceptance 08: 100 km in 80 minutes is approved as 1250.000 m/min, position 1', async () => {
  const day = await raceDay(server);
  const arrival = await day.arrive(await day.enter(), '08:20');
  await openRaceAsAdmin(day);

  const row = await approveAndOpenResults(arrival, '1250.000');
  expect(row.getByText('100,000 m')).toBeVisible();
});

test("acceptance 09: a pause of 10 minutes is left out of a later bird's velocity", async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  await day.setTime('08:30');
  await openRaceAsAdmin(day);
  await press('Pause');
  await see('Paused');
  await meanwhile(day.setTime('08:40'));
  await press('Resume');
  await screen.findByRole('button', { name: 'Pause' });
  const arrival = await meanwhile(day.arrive(entry, '08:50'));

  await approveAndOpenResults(arrival, '1000.000');
  await press(arrival.ring);
  await see('10 min');
  await see('1 h 40 min');
});
