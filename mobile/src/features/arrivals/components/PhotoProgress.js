import { useSelector } from 'react-redux';
import { ProgressBar } from '../../../components';

const percentSent = (captureId) => (state) => {
  const { upload } = state.outbox;
  const isWanted = upload && (!captureId || upload.captureId === captureId);
  return isWanted ? Math.floor(upload.share * 100) : null;
};

/** How much of the photo in flight has gone, if it is that capture's. Without one, any photo's. */
export const PhotoProgress = ({ captureId }) => {
  const percent = useSelector(percentSent(captureId));
  return percent !== null && <ProgressBar label="Photo sent" percent={percent} />;
};
