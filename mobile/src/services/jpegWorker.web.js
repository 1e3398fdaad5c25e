const encode = async ({ bitmap, longestSide, quality }) => {
  const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d', { alpha: false }).drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality })).arrayBuffer();
};

onmessage = ({ data }) => encode(data).then((bytes) => postMessage(bytes, [bytes]), reportError);
