import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice, Stack } from '../../../components';
import { CameraView } from '../../../services/camera';
import { canOpenSettings, openSettings } from '../../../services/device';
import { AboveKeyboard } from '../../../services/KeyboardScroll';
import { useCommand } from '../../../store/useCommand';
import { size, space } from '../../../theme/theme';
import { PERMISSION_CHECKS, saveFailure } from '../checks';
import { shoot, warmUpSigner } from '../clocking';
import { CaptureBanner } from './CaptureBanner';
import { CaptureHeader } from './CaptureHeader';
import { CapturePanel } from './CapturePanel';

// The picture ends behind the panel, so that its middle is the middle of what can be seen.
const BEHIND_PANEL = 140;

const CAMERA_FAULT = 'The camera is not working. Close other apps that use it.';

const RoughLocation = () => {
  const { title, advice } = PERMISSION_CHECKS.location.approximate;
  const action = canOpenSettings && { title: 'Settings', onPress: openSettings };
  return <Notice tone="warning" message={`${title}. ${advice}`} action={action} />;
};

/** The camera runs for as long as this is mounted, also while it is `covered` by a preview. */
export const Viewfinder = ({
  race,
  birds,
  picked,
  saved,
  rough,
  covered,
  onPick,
  onShot,
  onClose,
}) => {
  const insets = useSafeAreaInsets();
  const camera = useRef(null);
  const [attempt, setAttempt] = useState(0);
  const [started, setStarted] = useState(false);
  const [fault, setFault] = useState(null);
  const shutter = useCommand(shoot);

  useEffect(() => {
    warmUpSigner();
  }, []);

  const onReady = () => {
    setStarted(true);
    setFault(null);
  };
  const restart = {
    title: 'Try again',
    onPress: () => {
      setStarted(false);
      setFault(null);
      setAttempt(attempt + 1);
    },
  };
  const onShutter = async () => {
    const { error } = await shutter.run({
      race,
      bird: picked,
      takePhoto: camera.current.takePhoto,
    });
    if (!error) onShot();
  };

  return (
    <>
      <CameraView
        key={attempt}
        ref={camera}
        style={styles.camera}
        onReady={onReady}
        onError={setFault}
      />
      <View style={[styles.controls, covered && styles.covered]}>
        <AboveKeyboard>
          <CaptureHeader
            race={race}
            loft={(picked ?? birds[0]).loft}
            insetTop={insets.top}
            onClose={onClose}
          />
          <Stack gap="sm" style={styles.messages}>
            {rough && <RoughLocation />}
            <Notice message={fault && CAMERA_FAULT} action={restart} />
            <Notice message={saveFailure(shutter.error)} />
            <CaptureBanner picked={picked} saved={saved} />
          </Stack>
          {!covered && (
            <CapturePanel
              birds={birds}
              pickedId={picked?.id}
              onPick={onPick}
              insetBottom={insets.bottom}
              disabled={!picked || !started || shutter.busy}
              onShutter={onShutter}
            />
          )}
        </AboveKeyboard>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  camera: { position: 'absolute', top: 0, left: 0, right: 0, bottom: BEHIND_PANEL },
  controls: { flex: 1 },
  covered: { display: 'none' },
  messages: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    padding: space.sm,
  },
});
