import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { canvasToJpeg, drawScaled } from './canvas.web';

const VIDEO = { facingMode: 'environment', width: { ideal: 1600 }, height: { ideal: 1200 } };
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

// One for every shot, since making it is slower than drawing on it.
const canvas = document.createElement('canvas');

export const CameraView = ({ ref, style, onReady, onError }) => {
  const video = useRef(null);
  const fail = useEffectEvent((error) => onError?.(error));

  useEffect(() => {
    const element = video.current;
    const opening = navigator.mediaDevices.getUserMedia({ video: VIDEO }).then(
      (stream) => {
        element.srcObject = stream;
        return stream.getTracks();
      },
      (error) => {
        fail(error);
        return [];
      },
    );
    return () => {
      opening.then((tracks) => tracks.forEach((track) => track.stop()));
    };
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async (onShutter) => {
      const { videoWidth, videoHeight } = video.current;
      if (!videoWidth) throw new Error('The camera is not ready yet.');
      onShutter();
      return canvasToJpeg(drawScaled(video.current, videoWidth, videoHeight, canvas));
    },
  }));

  return (
    <View style={style}>
      <video ref={video} style={FILL} onPlaying={() => onReady?.()} autoPlay muted playsInline />
    </View>
  );
};
