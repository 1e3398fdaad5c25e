import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

export const keepScreenOn = () => {
  activateKeepAwake();
  return deactivateKeepAwake;
};
