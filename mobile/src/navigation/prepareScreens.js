import { afterFrame } from '../utils/later';

/** Runs one route's code after each frame, so that no tap waits for it. Gives a cancel function. */
export const prepareScreens = (routes) => {
  let cancel;
  const prepareFrom = (index) => {
    cancel = afterFrame(() => {
      routes[index].getComponent();
      if (index + 1 < routes.length) prepareFrom(index + 1);
    });
  };
  prepareFrom(0);
  return () => cancel();
};
