import { Image } from 'react-native';

/** Android drops the headers unless the source is a list. */
export const RemoteImage = ({ uri, headers, ...imageProps }) => (
  <Image source={[{ uri, headers }]} {...imageProps} />
);
