import { useEffect, useImperativeHandle, useState } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { onBackground, onForeground } from './lifecycle';

// A module constant, because a new object would rebuild the camera session on every render.
const PHOTO_OPTIONS = {
  targetResolution: { width: 1200, height: 1600 },
  containerFormat: 'jpeg',
  quality: 0.8,
};

export const CameraView = ({ ref, style, onReady, onError }) => {
  const output = usePhotoOutput(PHOTO_OPTIONS);
  const [isActive, setActive] = useState(true);

  useEffect(() => onForeground(() => setActive(true)), []);
  useEffect(() => onBackground(() => setActive(false)), []);

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: async (onShutter) => {
        let hasFired = false;
        const fire = () => {
          if (!hasFired) onShutter();
          hasFired = true;
        };
        const shot = await output.capturePhotoToFile(
          // The shutter's click would put up the birds that are still on the roof.
          { flashMode: 'off', enableShutterSound: false },
          { onWillCapturePhoto: fire },
        );
        // A camera that reports no exposure still gives a time: a late one, never an early one.
        fire();
        return shot;
      },
    }),
    [output],
  );

  return (
    <Camera
      style={style}
      device="back"
      outputs={[output]}
      isActive={isActive}
      resizeMode="cover"
      onStarted={onReady}
      onError={onError}
    />
  );
};
