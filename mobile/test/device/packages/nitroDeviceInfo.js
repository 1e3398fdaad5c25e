import { Platform } from 'react-native';
import { phone } from '../phone';

export const DeviceInfoModule = {
  // Only Android's figure counts through sleep.
  get startupTime() {
    return phone.wallErrorMs + phone.bootedAt + (Platform.OS === 'android' ? 0 : phone.sleptMs);
  },
};
