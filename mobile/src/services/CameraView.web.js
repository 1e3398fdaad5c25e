import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { bitmapToJpeg } from './jpeg.web';

const VIDEO = { facingMode: 'environment', width: { ideal: 1600 }, height: { ideal: 1200 } };
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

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
      if (!video.current.videoWidth) throw new Error('The camera is not ready yet.');
      onShutter();
      return bitmapToJpeg(await createImageBitmap(video.current));
    },
  }));

  return (
    <View style={style}>
      <video ref={video} style={FILL} onPlaying={() => onReady?.()} autoPlay muted playsInline />
    </View>
  );
};
