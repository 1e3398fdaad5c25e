export const correctionRoutes = Object.entries({
  RaceTimes: 'times',
  Postpone: 'postpone',
  Liberation: 'liberation',
  LoftPin: 'loft-pin',
  HandTime: 'hand-time',
  ChooseCredit: 'credit',
  Credit: 'credit/:arrivalId',
}).map(([name, path]) => ({
  name,
  path: `races/:raceId/${path}`,
  getComponent: () => require('./adminScreens').ADMIN_SCREENS[name],
}));
