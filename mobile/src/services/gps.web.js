export const goesQuietAtRest = true;
export const givesRoughFixes = true;

export const watchPosition = (onPosition, onError) => {
  const options = { enableHighAccuracy: true, maximumAge: 0 };
  const watchId = navigator.geolocation.watchPosition(onPosition, onError, options);
  return () => navigator.geolocation.clearWatch(watchId);
};
