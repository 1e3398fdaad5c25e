import { fireEvent } from '@testing-library/react-native';
import fc from 'fast-check';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { raceDay } from '../../../server/test/support/arrivals';
import { MOST_ZOOM, panned, UNZOOMED, zoomed } from '../../src/components/zoom';
import { act, press, screen, see, server } from '../support';
import { openRaceScreenAs } from '../support/review';

const FRAME = { width: 400, height: 600 };

const openPhoto = async () => {
  const day = await raceDay(server);
  const arrival = await day.arrive(await day.enter(), '08:20');
  await openRaceScreenAs(day.admin, day.race, 'review');
  await press(`Enlarge the photo of ${arrival.ring}`);
  return arrival;
};

const scaleShown = () => screen.getByTestId('zoomed').props.style[1].transform[2].scale;

test('the photo opens beside the entered ring, and zooms by button and by pinch', async () => {
  const { id } = await openPhoto();
  await see('Entered ring');
  const [small] = screen.getByTestId('thumbnail', { hidden: true }).props.source;
  const [full] = screen.getByLabelText('The full photo').props.source;
  expect(small.uri).toMatch(new RegExp(`${id}/photo\\?size=small$`));
  expect(full).toEqual({ uri: small.uri.split('?')[0], headers: small.headers });

  await press('Zoom in');
  expect(scaleShown()).toBe(2);
  await press('Zoom out');
  const pinch = createGestureController('pinch');
  await act(async () => {
    pinch.begin();
    pinch.activate({ scale: 1 });
    pinch.update({ scale: 1.5 });
    pinch.update({ scale: 3 });
    pinch.end();
  });
  expect(scaleShown()).toBe(3);

  await press('Close the photo');
  expect(screen.queryByText('Entered ring')).toBeNull();
});

test('a photo that does not load says so, and can be tried again', async () => {
  await openPhoto();
  fireEvent(screen.getByLabelText('The full photo'), 'error');
  await see('The full photo did not load.');
  await press('Retry');
  expect(screen.getByLabelText('The full photo')).toBeVisible();

  await press('Close the photo');
  fireEvent(screen.getByTestId('thumbnail', { hidden: true }), 'error');
  await press(/The photo did not load/);
  expect(screen.getByTestId('thumbnail', { hidden: true })).toBeOnTheScreen();
});

test('what is between the fingers stays between them', () => {
  expect(zoomed(UNZOOMED, 2, FRAME, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

test('no run of gestures takes the photo out of its frame', () => {
  const offset = fc.integer({ min: -1000, max: 1000 });
  const gesture = fc.record({
    factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
    point: fc.record({ x: offset, y: offset }),
  });
  const apply = (view, { factor, point }) =>
    panned(zoomed(view, factor, FRAME, point), point, FRAME);
  const property = fc.property(fc.array(gesture), (gestures) => {
    const { scale, x, y } = gestures.reduce(apply, UNZOOMED);
    expect(scale >= 1 && scale <= MOST_ZOOM).toBe(true);
    expect(Math.abs(x)).toBeLessThanOrEqual((FRAME.width * (scale - 1)) / 2);
    expect(Math.abs(y)).toBeLessThanOrEqual((FRAME.height * (scale - 1)) / 2);
  });
  fc.assert(property, { seed: 7 });
});
