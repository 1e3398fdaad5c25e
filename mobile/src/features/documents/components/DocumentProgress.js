import { EmptyState, ProgressBar, Text } from '../../../components';

export const DocumentProgress = ({ step, done }) => {
  const percent = Math.round(done * 100);
  return (
    <EmptyState icon="file-document-outline" title={step}>
      <ProgressBar label={step} percent={percent} />
      <Text tone="muted" centered>{`${percent}%`}</Text>
    </EmptyState>
  );
};
