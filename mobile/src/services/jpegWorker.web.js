const encode = async ({ bitmap, longestSide, quality }) => {
  const { displayWidth: width = bitmap.width, displayHeight: height = bitmap.height } = bitmap;
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  canvas.getContext('2d', { alpha: false }).drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  // A camera has few frames, and stops until it has them back.
  bitmap.close();
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality })).arrayBuffer();
};

onmessage = ({ data }) => encode(data).then((bytes) => postMessage(bytes, [bytes]), reportError);
