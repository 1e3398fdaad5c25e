import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';

// A row that is flung past is gone by then, and costs neither a request nor a thumbnail.
const SETTLE_MS = 100;

const download = async (uri, options) => {
  const reply = await fetch(uri, options);
  if (!reply.ok) throw new Error(`The photo could not be fetched (${reply.status}).`);
  return reply.blob();
};

/** A browser's own image requests cannot carry a bearer header. */
export const RemoteImage = ({ uri, headers = {}, onError, ...imageProps }) => {
  const [loaded, setLoaded] = useState(null);
  const headersText = JSON.stringify(headers);
  const fail = useEffectEvent((error) => onError?.({ nativeEvent: { error: error.message } }));

  useEffect(() => {
    const request = new AbortController();
    let objectUrl;
    const fetchPhoto = () =>
      download(uri, { headers: JSON.parse(headersText), signal: request.signal })
        .then((blob) => {
          request.signal.throwIfAborted();
          objectUrl = URL.createObjectURL(blob);
          setLoaded({ uri, objectUrl });
        })
        .catch((error) => request.signal.aborted || fail(error));
    const timer = setTimeout(fetchPhoto, SETTLE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
      URL.revokeObjectURL(objectUrl);
    };
  }, [uri, headersText]);

  const source = loaded?.uri === uri ? { uri: loaded.objectUrl } : undefined;
  return <Image source={source} onError={onError} {...imageProps} />;
};
