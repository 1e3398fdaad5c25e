import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Notice, Stack } from '../../../components';
import { CameraView } from '../../../services/camera';
import { buzz, canOpenSettings, openSettings } from '../../../services/device';
import { AboveKeyboard } from '../../../services/KeyboardScroll';
import { size, space } from '../../../theme/theme';
import { PERMISSION_CHECKS, saveFailure } from '../checks';
import { shoot, warmUpSigner } from '../clocking';
import { CaptureBanner } from './CaptureBanner';
import { CaptureHeader } from './CaptureHeader';
import { CapturePanel } from './CapturePanel';
import { Pane } from './Pane';
import { ShutterBar } from './ShutterBar';

// The picture ends behind the panel, so that its middle is the middle of what can be seen.
const BEHIND_PANEL = 140;

const TROUBLES = {
  failed: 'The camera is not working. Close other apps that use it.',
  interrupted: 'A call or another app has the camera. It comes back when that ends.',
};

const LocationNotice = ({ state }) => {
  if (state === null || state === 'granted') return null;
  const { title, advice } = PERMISSION_CHECKS.location[state];
  const meaning = state === 'approximate' ? advice : 'Shots are kept, but cannot be submitted.';
  const action = canOpenSettings && { title: 'Settings', onPress: openSettings };
  return <Notice tone="warning" message={`${title}. ${meaning}`} action={action} />;
};

/** `trouble` is one of TROUBLES, or null. `props` go to the CameraView. */
const useCamera = () => {
  const [features, setFeatures] = useState(null);
  const [trouble, setTrouble] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const toggleTorch = useCallback(() => setTorch((lit) => !lit), []);
  const become = (found, problem) => {
    setFeatures(found);
    setTrouble(problem);
  };
  return {
    attempt,
    trouble,
    isRunning: features !== null,
    onTorch: features?.hasTorch ? toggleTorch : undefined,
    restart: () => {
      become(null, null);
      setAttempt(attempt + 1);
    },
    props: {
      torch,
      onReady: (found) => become(found, null),
      onInterrupted: () => become(null, TROUBLES.interrupted),
      // Not every error stops a camera that has started, so its shutter stays.
      onError: () => setTrouble(TROUBLES.failed),
    },
  };
};

/** The camera runs for as long as this is mounted, also while it is `covered` by a preview. */
export const Viewfinder = ({ clocking, shots, picked, saved, location, covered, ...handlers }) => {
  const { race, birds } = clocking;
  const { onPick, onShot, onOpen, onWrongBird, onClose } = handlers;
  const view = useRef(null);
  const savingPicked = useRef(false);
  const camera = useCamera();
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    warmUpSigner();
  }, []);

  // Presses may overlap, except that a picked bird is photographed once.
  const onShutter = async () => {
    if (savingPicked.current) return;
    savingPicked.current = Boolean(picked);
    try {
      const capture = await shoot({ race, bird: picked, takePhoto: view.current.takePhoto });
      if (!picked) buzz();
      onShot(capture);
    } catch (error) {
      setFailure(error);
    } finally {
      if (picked) savingPicked.current = false;
    }
  };

  return (
    <>
      <CameraView key={camera.attempt} ref={view} style={styles.camera} {...camera.props} />
      <Pane hidden={covered}>
        <AboveKeyboard>
          <CaptureHeader
            race={race}
            bird={picked}
            torch={camera.props.torch}
            onTorch={camera.onTorch}
            onClose={onClose}
          />
          <Stack gap="sm" style={styles.messages} pointerEvents="box-none">
            <LocationNotice state={location.state} />
            <Notice
              message={camera.trouble}
              action={{ title: 'Try again', onPress: camera.restart }}
            />
            <Notice
              message={saveFailure(failure)}
              action={{ title: 'OK', onPress: () => setFailure(null) }}
            />
            <CaptureBanner picked={picked} saved={saved} onWrongBird={onWrongBird} />
          </Stack>
          <CapturePanel birds={birds} pickedId={picked?.id} onPick={onPick}>
            {(onSearch) => (
              <ShutterBar
                {...{ birds, shots, onSearch, onOpen, onShutter }}
                disabled={!camera.isRunning}
              />
            )}
          </CapturePanel>
        </AboveKeyboard>
      </Pane>
    </>
  );
};

const styles = StyleSheet.create({
  camera: { position: 'absolute', top: 0, left: 0, right: 0, bottom: BEHIND_PANEL },
  messages: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    padding: space.sm,
  },
});
