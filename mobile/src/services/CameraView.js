import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { onBackground, onForeground } from './lifecycle';
import { withRoom } from './reserve';

// A module constant, because a new object would rebuild the camera session on every render.
const PHOTO_OPTIONS = {
  targetResolution: { width: 1200, height: 1600 },
  containerFormat: 'jpeg',
  quality: 0.8,
};
// The shutter's click would put up the birds that are still on the roof.
const SHOT_SETTINGS = { flashMode: 'off', enableShutterSound: false };

/** `onReady({ hasTorch })` is called at each start, and when an interruption ends. */
export const CameraView = ({ ref, style, torch = false, onReady, onInterrupted, onError }) => {
  const output = usePhotoOutput(PHOTO_OPTIONS);
  const camera = useRef(null);
  const [isActive, setActive] = useState(true);
  const [starts, setStarts] = useState(0);

  useEffect(() => onForeground(() => setActive(true)), []);
  useEffect(() => onBackground(() => setActive(false)), []);

  // The torchMode prop would report a torch that fails as a broken camera, and would not light
  // it again after the stop that puts it out.
  useEffect(() => {
    if (starts) camera.current?.controller?.setTorchMode(torch ? 'on' : 'off').catch(() => {});
  }, [torch, starts]);

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: async (onShutter) => {
        let hasFired = false;
        const fire = () => {
          if (!hasFired) onShutter();
          hasFired = true;
        };
        // The camera does not always say why it could not write, so any failure after the
        // exposure counts as a full disk. The photo is taken again at once, and the time stands.
        const shot = await withRoom(
          () => output.capturePhotoToFile(SHOT_SETTINGS, { onWillCapturePhoto: fire }),
          () => hasFired,
        );
        // A camera that reports no exposure still gives a time: a late one, never an early one.
        fire();
        return shot;
      },
    }),
    [output],
  );

  const onRunning = () => {
    setStarts((count) => count + 1);
    onReady?.({ hasTorch: camera.current?.controller?.device.hasTorch ?? false });
  };

  return (
    <Camera
      ref={camera}
      style={style}
      device="back"
      outputs={[output]}
      isActive={isActive}
      resizeMode="cover"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onRunning}
      onInterruptionStarted={() => onInterrupted?.()}
      onInterruptionEnded={onRunning}
      onError={onError}
    />
  );
};
