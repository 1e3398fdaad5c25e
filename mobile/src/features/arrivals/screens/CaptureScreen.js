import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, EmptyState, LoadState, Screen } from '../../../components';
import { colors } from '../../../theme/theme';
import { PERMISSION_CHECKS } from '../checks';
import { CaptureBanner } from '../components/CaptureBanner';
import { AllowAction } from '../components/CheckRow';
import { Preview } from '../components/Preview';
import { Viewfinder } from '../components/Viewfinder';
import { isPreview } from '../engine/capture';
import { selectCaptures } from '../outboxSlice';
import { useRaceClocking } from '../useArrivals';
import { isAllowed, useCameraPermission, useLocationPermission } from '../usePhoneState';

const CLOSED = {
  icon: 'flag-checkered',
  title: 'Nothing to clock',
  message: 'This race has closed, or you have no bird in it. What you submitted is still sent.',
};

const Explanation = ({ name, permission }) => {
  const check = PERMISSION_CHECKS[name][permission.state];
  return (
    check && (
      <EmptyState icon={check.icon} title={check.title} message={check.advice}>
        <AllowAction name={name} permission={permission} />
      </EmptyState>
    )
  );
};

/** Why there is no camera. */
const Obstacle = ({ races, race, lacking, saved, onClose }) => (
  <Screen
    title="Clock Arrival"
    back={false}
    footer={<Button kind="secondary" title="Close" onPress={onClose} />}
  >
    {saved && <CaptureBanner saved={saved} />}
    {race && <Explanation {...lacking} />}
    {!race && (races.data ? <EmptyState {...CLOSED} /> : <LoadState resource={races} />)}
  </Screen>
);

export const CaptureScreen = ({ navigation, route: { params } }) => {
  const { races, race, birds } = useRaceClocking(params.raceId);
  const preview = useSelector((state) =>
    selectCaptures(state).find((capture) => isPreview(capture) && capture.raceId === params.raceId),
  );
  const camera = useCameraPermission({ ask: true });
  const location = useLocationPermission({ ask: true });
  const [pickedId, setPickedId] = useState(null);
  const [saved, setSaved] = useState(null);

  // A session that expires takes the screens beneath this one with it.
  const close = useCallback(
    () =>
      navigation.canGoBack()
        ? navigation.goBack()
        : navigation.replace(navigation.getState().routeNames[0]),
    [navigation],
  );

  const lacking = [
    { name: 'camera', permission: camera },
    { name: 'location', permission: location },
  ].find(({ permission }) => !isAllowed(permission.state));

  const onShot = () => {
    setPickedId(null);
    setSaved(null);
  };

  return (
    <View style={styles.screen}>
      {race && !lacking ? (
        <Viewfinder
          race={race}
          birds={birds}
          picked={birds.find(({ id }) => id === pickedId)}
          saved={saved}
          rough={location.state === 'approximate'}
          covered={Boolean(preview)}
          onPick={setPickedId}
          onShot={onShot}
          onClose={close}
        />
      ) : (
        !preview && (
          <Obstacle races={races} race={race} lacking={lacking} saved={saved} onClose={close} />
        )
      )}
      {preview && (
        <Preview
          key={preview.id}
          capture={preview}
          onSubmitted={setSaved}
          onRetaken={setPickedId}
          onClose={close}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.ground } });
