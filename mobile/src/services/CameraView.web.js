import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { bitmapToJpeg } from './jpeg.web';

const VIDEO = { facingMode: 'environment', width: { ideal: 1600 }, height: { ideal: 1200 } };
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const trackOf = (element) => element.srcObject?.getVideoTracks()[0];
const hasTorch = (track) => Boolean(track?.getCapabilities?.().torch);

// A frame is handed over as it is, where a bitmap is converted on the page's own thread. Browsers
// whose frames have no rotation would turn a phone's picture on its side.
const frameOf = (element) =>
  'rotation' in (globalThis.VideoFrame?.prototype ?? {})
    ? new VideoFrame(element)
    : createImageBitmap(element);

export const CameraView = ({ ref, style, torch = false, onReady, onInterrupted, onError }) => {
  const video = useRef(null);
  const [starts, setStarts] = useState(0);
  const onRunning = () => {
    setStarts((count) => count + 1);
    onReady?.({ hasTorch: hasTorch(trackOf(video.current)) });
  };
  const fail = useEffectEvent((error) => onError?.(error));
  const interrupt = useEffectEvent(() => onInterrupted?.());
  const resume = useEffectEvent(() => video.current && onRunning());

  useEffect(() => {
    const element = video.current;
    const opening = navigator.mediaDevices.getUserMedia({ video: VIDEO }).then(
      (stream) => {
        element.srcObject = stream;
        // The picture freezes meanwhile, and a photo of it would be of an earlier moment.
        Object.assign(trackOf(element), {
          onmute: () => interrupt(),
          onunmute: () => resume(),
          onended: () => fail(new Error('The camera was taken away.')),
        });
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

  useEffect(() => {
    const track = trackOf(video.current);
    if (hasTorch(track)) track.applyConstraints({ advanced: [{ torch }] }).catch(() => {});
  }, [torch, starts]);

  useImperativeHandle(ref, () => ({
    takePhoto: async (onShutter) => {
      if (!video.current.videoWidth) throw new Error('The camera is not ready yet.');
      onShutter();
      return bitmapToJpeg(await frameOf(video.current));
    },
  }));

  return (
    <View style={style}>
      <video ref={video} style={FILL} onPlaying={onRunning} autoPlay muted playsInline />
    </View>
  );
};
