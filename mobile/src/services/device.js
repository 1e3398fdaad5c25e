import { Linking, Platform, Vibration } from 'react-native';
import { getModel } from 'react-native-device-info';

export const device = { platform: Platform.OS, model: getModel() };
export const canOpenSettings = true;
export const openSettings = () => Linking.openSettings();
export const buzz = () => Vibration.vibrate(80);
