import { View } from 'react-native';

let token;

const needToken = () => {
  if (!token) throw new Error('Mapbox crashes natively without an access token');
};

export const StyleURL = { SatelliteStreet: 'mapbox://styles/mapbox/satellite-streets-v11' };

export const MapView = (props) => {
  needToken();
  return <View testID="tile map" {...props} />;
};
export const Camera = (props) => <View testID="map camera" {...props} />;
export const MarkerView = (props) => <View testID="map pin" {...props} />;

export default {
  setAccessToken: async (accessToken) => {
    await null;
    token = accessToken;
    return token;
  },
  setTelemetryEnabled: needToken,
};
