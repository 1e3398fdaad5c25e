import {
  act,
  closeApp,
  ok,
  openApp,
  openAppAs,
  openTab,
  phone,
  press,
  screen,
  see,
  switchPhone,
  waitFor,
} from '../support';
import {
  capturesOnPhone,
  clockBird,
  clockedBirds,
  openCameraAt,
  photograph,
  pickBird,
  queueArrival,
  readyToClock,
  realFetch,
  RING,
  setOnline,
  shown,
  submit,
  timeStandsAt,
  watchLink,
} from '../support/capture';

const OTHER = 'TN-24-0118';

const twoBirds = (race) => readyToClock({ rings: [RING, OTHER], ...race });

const shootAt = async (time) => {
  await timeStandsAt(time);
  await press('Take photo');
};

const changeOnCard = async (button, ring, action) => {
  await press(button);
  await pickBird(ring);
  await press(action);
};

const lostSignal = () => Promise.reject(new TypeError('Network request failed'));

describe('the wrong bird', () => {
  test('is changed in the preview, and the time stands', async () => {
    const day = await twoBirds();
    await openCameraAt('08:19');
    await photograph('08:20');
    await see('Signed');
    await timeStandsAt('08:23');
    await press('Change bird');
    await pickBird(OTHER);
    await submit();
    expect(await clockedBirds(day, 1)).toEqual([`${OTHER} 08:20:00`]);
  });

  test('is changed while queued offline, across a restart, and only the right one is sent', async () => {
    const day = await twoBirds({ categories: [{}, { name: 'Hens', colour: '#2ED573' }] });
    await queueArrival();
    await openTab('Arrivals, 1');
    await changeOnCard(`Change bird ${RING}`, OTHER, 'Change bird');
    await screen.findByRole('button', { name: `Change bird ${OTHER}` });
    closeApp();
    await openApp();
    await setOnline(true);
    expect(await clockedBirds(day, 2)).toEqual([`${OTHER} 08:20:00`, `${OTHER} 08:20:00`]);
  });

  test('is changed from the camera just after Submit', async () => {
    const day = await twoBirds();
    await setOnline(false);
    await openCameraAt('08:19');
    await clockBird('08:20');
    await changeOnCard('Wrong bird?', OTHER, 'Change bird');
    await screen.findByRole('radio', { name: new RegExp(`${OTHER}, .*clocked`) });
    await setOnline(true);
    expect(await clockedBirds(day, 1)).toEqual([`${OTHER} 08:20:00`]);
  });

  test.each([
    ['reached the server, but its reply was lost', 'at once'],
    ['reaches the server late, just ahead of the change', 'late'],
  ])('is reported to the admin if its record %s', async (_, when) => {
    const day = await twoBirds();
    let first;
    watchLink((kind, request) => {
      if (kind !== 'record' || first === null) return null;
      if (first) {
        const late = when === 'late' && realFetch(first);
        first = null;
        return late && late.then(() => realFetch(request));
      }
      first = request;
      const sent = when === 'at once' ? realFetch(request) : Promise.resolve();
      phone.online = false;
      return sent.then(lostSignal);
    });
    await openCameraAt('08:19');
    await clockBird('08:20');
    await waitFor(() => expect(day.app.store.getState().outbox.sendProblem).not.toBeNull());
    await changeOnCard('Wrong bird?', OTHER, 'Change bird');
    await waitFor(() => expect(capturesOnPhone()[0].changeTo).not.toBeNull());
    await setOnline(true);
    expect(await clockedBirds(day, 1)).toEqual([`${RING} 08:20:00 wrong bird reported`]);
    expect(await day.received()).toMatchObject([{ claimedBird: { ring: OTHER } }]);
    await see('All sent');
  });

  test('is reported from another phone, until the result is final', async () => {
    const day = await twoBirds();
    await openCameraAt('08:19');
    await clockBird('08:20');
    await day.received();
    switchPhone();
    await openAppAs(day.fancier);
    await openTab('Arrivals');
    await changeOnCard(`Wrong bird? ${RING}`, OTHER, 'Tell the admin');
    await see(`The fancier says that it was ${OTHER}`);

    await ok(day.review.reject((await day.received())[0]));
    for (const step of ['close', 'final'])
      await ok(day.admin.post(`/races/${day.race.id}/${step}`));
    await press(`Wrong bird? ${RING}`);
    await see(/This race is final or cancelled/);
  });

  test('is reported after sending, and once it is credited the first bird is not home', async () => {
    const day = await twoBirds();
    await openCameraAt('08:19');
    await clockBird('08:20');
    await see('All sent');
    await press('Close camera');
    await openTab('Arrivals');
    await changeOnCard(`Wrong bird? ${RING}`, OTHER, 'Tell the admin');
    await see(`The admin has been told, and can credit this time to ${OTHER}.`);

    const [{ id, claimedBird }] = await day.received();
    const credit = { birdId: claimedBird.birdId, reason: 'The photo shows it' };
    await act(() => ok(day.admin.post(`/arrivals/${id}/credit`, credit)));
    await act(day.app.wake);
    await see(`Clocked as ${RING}, and credited by an admin`);
    await openTab('Home');
    await openCameraAt('08:30');
    await screen.findByRole('radio', { name: `0118, ${OTHER}, ${shown('08:20')}, clocked` });
    expect(screen.getByRole('radio', { name: `0117, ${RING}` })).toBeVisible();
  });
});

describe('Retake', () => {
  const retake = async () => {
    const day = await twoBirds();
    await openCameraAt('08:19');
    await photograph('08:20');
    await press('Retake');
    await see(new RegExp(`The ${shown('08:20')} shot is kept. A new one has a later time`));
    return day;
  };

  test.each(['08:20:00', '08:20:30'])('keeps both shots until %s is chosen', async (time) => {
    const day = await retake();
    await shootAt('08:20:30');
    await see(/has a later time, by 30 s/);
    await openTab(shown(time));
    await press('Submit');
    await press('Cancel');
    expect(capturesOnPhone()).toHaveLength(2);

    await press('Submit');
    await press('Yes, submit this one');
    await see('All sent');
    expect(await clockedBirds(day, 1)).toEqual([`${RING} ${time}`]);
  });

  test.each([
    ['the race has closed', (day) => ok(day.admin.post(`/races/${day.race.id}/close`))],
    ['location was revoked', async () => (phone.permissions.location = 'denied')],
  ])('keeps the shot after %s', async (_, mishap) => {
    const day = await twoBirds();
    await openCameraAt('08:19');
    await photograph('08:20');
    await see('Signed');
    await timeStandsAt('08:21');
    await act(() => mishap(day));
    await act(async () => phone.sleep(1));
    await press('Retake');
    await press('1 to submit');
    await submit();
    expect(await clockedBirds(day, 1)).toEqual([`${RING} 08:20:00`]);
  });
});

test('discarding a time asks first', async () => {
  await twoBirds();
  await openCameraAt('08:19');
  await photograph('08:20');
  await press('Discard shot');
  expect(screen.getByText(`Discard the time ${shown('08:20')}?`)).toBeOnTheScreen();
  await press('Cancel');
  expect(capturesOnPhone()).toHaveLength(1);
  await press('Discard shot');
  await press('Yes, discard it');
  await screen.findByRole('button', { name: 'Take photo' });
  await waitFor(() => expect([capturesOnPhone(), phone.files.size]).toEqual([[], 0]));
});

test('the next bird need not wait for Submit, and a tile that is tapped again is let go', async () => {
  const day = await twoBirds();
  await openCameraAt('08:19');
  await photograph('08:20');
  await press('Next bird');
  await pickBird(RING);
  await pickBird(RING);
  await shootAt('08:21');
  await press('1 to name');
  await pickBird(OTHER);
  await submit();
  await press('1 to submit');
  await submit();
  expect(await clockedBirds(day, 2)).toEqual([`${RING} 08:20:00`, `${OTHER} 08:21:00`]);
});
