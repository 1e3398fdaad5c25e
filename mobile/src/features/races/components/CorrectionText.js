import { Mark, Stack, Text } from '../../../components';
import { describeCorrection } from '../raceText';

/** What changed, why, and by whom. */
export const CorrectionText = ({ correction }) => {
  const { title, changes, reason, byline, ownBird } = describeCorrection(correction);
  return (
    <Stack gap="xs">
      <Text variant="strong">{title}</Text>
      {changes.map((change) => (
        <Text key={change} variant="small">
          {change}
        </Text>
      ))}
      {reason !== null && <Text>“{reason}”</Text>}
      <Text variant="small" tone="muted">
        {byline}
      </Text>
      {ownBird !== null && <Mark icon="account-alert-outline" tone="warning" label={ownBird} />}
    </Stack>
  );
};
