import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './config';

// Left alone, iOS would probe Google.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/api/ping`, reachabilityMethod: 'GET' });

/** A hint to try again: any change that leaves a link up counts, such as Wi-Fi to mobile data. */
export const onReconnect = (listener) => {
  let previous;
  return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    const link = isConnected && isInternetReachable !== false ? type : null;
    if (link && previous !== undefined && link !== previous) listener();
    previous = link;
  });
};
