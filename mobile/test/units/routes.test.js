import { waitFor } from '@testing-library/react-native';
import { prepareScreens } from '../../src/navigation/prepareScreens';
import { afterFrame } from '../../src/utils/later';

const loadRoutes = () => require('../../src/navigation/routes').ROUTES;

test("the app starts without running the camera's code or the gesture library", () => {
  const ran = jest.fn(() => ({}));
  const modules = [
    '../../src/features/arrivals/screens/CaptureScreen',
    'react-native-gesture-handler',
  ];
  jest.isolateModules(() => {
    modules.forEach((name) => jest.doMock(name, ran));
    require('../../App');
    expect(ran).not.toHaveBeenCalled();
    loadRoutes()
      .find(({ name }) => name === 'Capture')
      .getComponent();
    expect(ran).toHaveBeenCalledTimes(1);
  });
  modules.forEach((name) => jest.dontMock(name));
});

// A different one each time would start the screen afresh whenever the navigator is drawn.
test('every route gives a screen, and the same one each time', () => {
  const broken = loadRoutes().filter(
    ({ getComponent }) => !getComponent() || getComponent() !== getComponent(),
  );
  expect(broken).toEqual([]);
});

test('screens are prepared in order after the frame, until that is cancelled', async () => {
  const prepared = [];
  const routesOf = (names) =>
    [...names].map((name) => ({ getComponent: () => prepared.push(name) }));
  prepareScreens(routesOf('abc'));
  const cancel = prepareScreens(routesOf('xyz'));
  cancel();
  expect(prepared).toEqual([]);
  await waitFor(() => expect(prepared).toEqual([...'abc']), { timeout: 60_000 });
});

test('work left for after the frame can still be cancelled once the frame has begun', async () => {
  const work = jest.fn();
  const cancel = afterFrame(work);
  requestAnimationFrame(cancel);
  await new Promise((resolve) => afterFrame(resolve));
  expect(work).not.toHaveBeenCalled();
});
