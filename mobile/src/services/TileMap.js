import Mapbox, { Camera, MapView, MarkerView, StyleURL } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { mapboxToken } from './config';

const PADDING = { paddingTop: 48, paddingRight: 48, paddingBottom: 48, paddingLeft: 48 };
const STREET_ZOOM = 16;

export const hasTileMap = Boolean(mapboxToken);

let starting;

/** Both a map view and the telemetry switch crash natively if the token is not yet set. */
const startMapbox = () =>
  (starting ??= Mapbox.setAccessToken(mapboxToken).then(() => Mapbox.setTelemetryEnabled(false)));

const framing = (pins) => {
  if (pins.length === 0) return { zoomLevel: 1 };
  const corner = (pick) => ['lng', 'lat'].map((axis) => pick(...pins.map((pin) => pin[axis])));
  const [ne, sw] = [corner(Math.max), corner(Math.min)];
  return String(ne) === String(sw)
    ? { centerCoordinate: ne, zoomLevel: STREET_ZOOM }
    : { bounds: { ne, sw }, padding: PADDING };
};

export const TileMap = ({ pins, onPick, onFail, style }) => {
  const [isStarted, setStarted] = useState(false);
  const [tapped, setTapped] = useState(null);
  const fail = useEffectEvent(() => onFail());

  useEffect(() => {
    startMapbox().then(
      () => setStarted(true),
      () => fail(),
    );
  }, []);

  const pick = ({ geometry }) => {
    const [lng, lat] = geometry.coordinates;
    setTapped({ lat, lng });
    onPick({ lat, lng });
  };
  // The view follows a typed position, but must not jump away under the finger that taps one.
  const isPinTapped = pins.some(
    ({ lat, lng }) => tapped && Math.hypot(lat - tapped.lat, lng - tapped.lng) < 1e-4,
  );

  if (!isStarted) return <View style={style} />;
  return (
    <MapView
      style={style}
      styleURL={StyleURL.SatelliteStreet}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={Boolean(onPick)}
      requestDisallowInterceptTouchEvent={Boolean(onPick)}
      onPress={onPick && pick}
      onMapLoadingError={onFail}
    >
      {!isPinTapped && <Camera {...framing(pins)} maxZoomLevel={19} animationMode="none" />}
      {pins.map(({ id, lat, lng, label, color }) => (
        <MarkerView key={id} coordinate={[lng, lat]} allowOverlap>
          <View style={styles.pin} pointerEvents="none">
            <Text style={styles.label}>{label}</Text>
            <View style={[styles.dot, { backgroundColor: color }]} />
          </View>
        </MarkerView>
      ))}
    </MapView>
  );
};

const styles = StyleSheet.create({
  pin: { height: 72, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 27, gap: 4 },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: 'black' },
  label: { paddingHorizontal: 4, fontSize: 14, color: 'white', backgroundColor: 'black' },
});
