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
