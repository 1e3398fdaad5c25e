import { phone } from '../phone';

// One switch, with no count of who wants it.
const switchTo = (screenKeptOn) => () => {
  phone.screenKeptOn = screenKeptOn;
};

export const activateKeepAwake = switchTo(true);
export const deactivateKeepAwake = switchTo(false);
