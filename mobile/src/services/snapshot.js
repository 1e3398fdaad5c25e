import { toByteArray } from 'base64-js';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The view needs collapsable={false}, or Android flattens it away. */
export const snapshotView = async (ref, { width, height }) => {
  // iOS takes the size in points, and Android in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(ref, {
    width: width / scale,
    height: height / scale,
    format: 'jpg',
    quality: 0.92,
    result: 'base64',
  });
  return toByteArray(base64);
};
