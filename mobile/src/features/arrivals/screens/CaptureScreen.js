import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, EmptyState, LoadState, Screen } from '../../../components';
import { keepAwake } from '../../../services/keepAwake';
import { isPermitted } from '../../../services/permissions';
import { colors } from '../../../theme/theme';
import { countOf } from '../../../utils/words';
import { selectIsExpired } from '../../accounts/accountsSlice';
import { PERMISSION_CHECKS } from '../checks';
import { CaptureBanner } from '../components/CaptureBanner';
import { AllowAction } from '../components/CheckRow';
import { Preview } from '../components/Preview';
import { Viewfinder } from '../components/Viewfinder';
import { isUnnamed } from '../engine/capture';
import { useRaceClocking } from '../useArrivals';
import { useCameraPermission, useLocationPermission } from '../usePhoneState';
import { useShots } from '../useShots';

const CLOSED = {
  icon: 'flag-checkered',
  title: 'Nothing to clock',
  message: 'This race is over, or you have no bird in it. What you submitted is still sent.',
};

const NoCamera = ({ camera }) => {
  const check = PERMISSION_CHECKS.camera[camera.state];
  return (
    check && (
      <EmptyState icon={check.icon} title={check.title} message={check.advice}>
        <AllowAction name="camera" permission={camera} />
      </EmptyState>
    )
  );
};

/** Why there is no camera. */
const Obstacle = ({ clocking: { races, race }, camera, shots, saved, onOpen, onClose }) => (
  <Screen
    title="Clock Arrival"
    back={false}
    footer={<Button kind="secondary" title="Close" onPress={onClose} />}
  >
    {saved && <CaptureBanner saved={saved} />}
    {shots.length > 0 && (
      <Button
        title={`Finish ${countOf(shots.length, 'shot')}`}
        onPress={() => onOpen(shots[0].id)}
      />
    )}
    {race && <NoCamera camera={camera} />}
    {!race && (races.data ? <EmptyState {...CLOSED} /> : <LoadState resource={races} />)}
  </Screen>
);

export const CaptureScreen = ({ navigation, route: { params } }) => {
  const { shots, open, openShot, noteTaken } = useShots(params);
  const clocking = useRaceClocking(params.raceId, { naming: Boolean(open) });
  const camera = useCameraPermission({ ask: true });
  const location = useLocationPermission({ ask: true });
  const expired = useSelector(selectIsExpired);
  const [pickedId, setPickedId] = useState(null);
  const [saved, setSaved] = useState(null);
  const hasCamera = Boolean(clocking.race) && isPermitted(camera.state);
  useEffect(keepAwake, []);

  // A session that expires takes the screens beneath this one with it.
  const onClose = useCallback(
    () =>
      navigation.canGoBack()
        ? navigation.goBack()
        : navigation.replace(navigation.getState().routeNames[0]),
    [navigation],
  );
  const onPick = (id) => setPickedId(id === pickedId ? null : id);

  const show = (shotId, { birdId = null, alone } = {}) => {
    setPickedId(birdId);
    setSaved(null);
    openShot(shotId, { alone });
  };
  const onShot = (capture) => {
    noteTaken(capture.id);
    if (isUnnamed(capture)) setSaved(capture);
    else show(capture.id, { alone: true });
  };
  const onWrongBird = ({ raceId, records }) => {
    setSaved(null);
    navigation.navigate('ChangeBird', { raceId, arrivalId: records[0].arrivalId });
  };

  const shared = { clocking, shots, location, onOpen: show, onClose };
  return (
    <View style={styles.screen}>
      {hasCamera ? (
        <Viewfinder
          {...shared}
          picked={clocking.birds.find(({ id }) => id === pickedId)}
          saved={saved}
          covered={Boolean(open)}
          onPick={onPick}
          onShot={onShot}
          onWrongBird={expired ? undefined : onWrongBird}
        />
      ) : (
        !open && <Obstacle {...shared} camera={camera} saved={saved} />
      )}
      {open && (
        <Preview
          {...shared}
          capture={open}
          onCamera={hasCamera ? (birdId) => show(null, { birdId }) : undefined}
          onSubmitted={setSaved}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.ground } });
