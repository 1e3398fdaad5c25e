import { checkPermission, requestPermission } from './permissions';

export { CameraView } from './CameraView';

export const cameraPermission = () => checkPermission('camera');
export const requestCameraPermission = () => requestPermission('camera');
