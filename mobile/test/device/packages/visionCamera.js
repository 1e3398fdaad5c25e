import { useEffect, useEffectEvent, useMemo } from 'react';
import { View } from 'react-native';
import { writeTemporaryJpeg } from '../jpeg';
import { phone } from '../phone';

const running = new WeakSet();

const createOutput = (containerFormat) => {
  const output = {
    capturePhotoToFile: async (_settings, { onWillCapturePhoto }) => {
      await phone.intercept('expose');
      if (!running.has(output) || phone.cameraBroken) {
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

export const Camera = ({ style, outputs: [output], isActive, onStarted, onError }) => {
  const start = useEffectEvent(() => {
    if (phone.cameraBroken || phone.permissions.camera !== 'granted') {
      onError?.(new Error('The camera could not be opened.'));
    } else {
      running.add(output);
      onStarted?.();
    }
  });
  useEffect(() => {
    if (isActive) start();
    return () => running.delete(output);
  }, [isActive, output]);
  return <View testID="camera" style={style} />;
};
