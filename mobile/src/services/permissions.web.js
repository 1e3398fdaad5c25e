export { isPermitted } from './isPermitted';

const STATES = { granted: 'granted', prompt: 'undetermined', denied: 'denied' };
const BROWSER_NAMES = { camera: 'camera', location: 'geolocation' };

const PROMPTS = {
  camera: () =>
    navigator.mediaDevices.getUserMedia({ video: true }).then(
      (stream) => {
        stream.getTracks().forEach((track) => track.stop());
        return true;
      },
      (error) => error.name !== 'NotAllowedError',
    ),
  location: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        { timeout: 1000, maximumAge: Infinity },
      );
    }),
};

// Safari and Firefox go on saying "prompt" after an answer that holds for this visit only.
const answers = {};

export const checkPermission = async (name) => {
  // A page served over plain HTTP has neither camera nor location.
  if (!window.isSecureContext) return 'denied';
  const { state } = await navigator.permissions.query({ name: BROWSER_NAMES[name] });
  return (state === 'prompt' && answers[name]) || STATES[state];
};

export const requestPermission = async (name) => {
  if ((await checkPermission(name)) === 'undetermined') {
    answers[name] = (await PROMPTS[name]()) ? 'granted' : 'denied';
  }
  return checkPermission(name);
};
