import { phone } from '../phone';

const state = () => ({
  type: phone.online ? 'cellular' : 'none',
  isConnected: phone.online,
  isInternetReachable: phone.online,
});

export default {
  configure: () => {},
  addEventListener: (listener) => {
    listener(state());
    return phone.on('network', () => listener(state()));
  },
};
