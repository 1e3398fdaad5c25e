import { useEffect, useEffectEvent, useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';
import { writeTemporaryJpeg } from '../jpeg';
import { phone } from '../phone';

const running = new WeakSet();

const createOutput = (containerFormat) => {
  const output = {
    capturePhotoToFile: async (_settings, { onWillCapturePhoto }) => {
      await phone.intercept('expose');
      if (!running.has(output) || phone.cameraBroken || phone.cameraInterrupted) {
        throw new Error('Photo Output is not yet attached to the CameraSession!');
      }
      if (containerFormat !== 'jpeg') throw new Error('An iPhone would have written HEIC');
      onWillCapturePhoto?.();
      return { filePath: await writeTemporaryJpeg() };
    },
  };
  return output;
};

export const usePhotoOutput = ({ targetResolution, containerFormat }) =>
  useMemo(
    () => Object.assign(createOutput(containerFormat), { targetResolution }),
    [targetResolution, containerFormat],
  );

export const Camera = ({
  ref,
  style,
  outputs: [output],
  isActive,
  onStarted,
  onError,
  ...props
}) => {
  useImperativeHandle(ref, () => ({
    controller: {
      device: { hasTorch: phone.hasTorch },
      setTorchMode: async (mode) => {
        if (!running.has(output) || phone.cameraInterrupted)
          throw new Error('Camera is not active.');
        if (!phone.hasTorch) throw new Error('No flash unit');
        phone.torchOn = mode === 'on';
      },
    },
  }));
  const followInterruption = useEffectEvent(() => {
    phone.torchOn = false;
    if (phone.cameraInterrupted) props.onInterruptionStarted?.('unknown');
    else props.onInterruptionEnded?.();
  });
  useEffect(() => phone.on('camera', () => followInterruption()), []);

  const start = useEffectEvent(() => {
    if (phone.cameraBroken || phone.permissions.camera !== 'granted') {
      onError?.(new Error('The camera could not be opened.'));
    } else {
      running.add(output);
      if (phone.cameraInterrupted) props.onInterruptionStarted?.('unknown');
      else onStarted?.();
    }
  });
  useEffect(() => {
    if (isActive) start();
    return () => {
      if (running.delete(output)) phone.torchOn = false;
    };
  }, [isActive, output]);
  const focus = () => {
    if (props.enableNativeTapToFocusGesture) phone.focusTaps += 1;
  };
  return <View testID="camera" style={style} onTouchEnd={focus} />;
};
