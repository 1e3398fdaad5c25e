import { formatVelocity } from '@pigeon-race/rules';
import moment from 'moment';
import { Button, Dialog, SectionTitle, Stack, Text } from '../../../components';

const placeText = (place) =>
  place
    ? `${moment.localeData().ordinal(place.position)} at ${formatVelocity(place.velocityMpm)} m/min`
    : 'unplaced';

const Change = ({ ring, ownerName, before, after }) => (
  <Stack gap="none" accessible>
    <Text variant="strong">
      {ring} · {ownerName}
    </Text>
    <Text tone="accent">Would be {placeText(after)}</Text>
    <Text variant="small" tone="muted">
      Now {placeText(before)}
    </Text>
  </Stack>
);

export const PreviewDialog = ({ changes, onSave, onClose }) => (
  <Dialog title="The leading places would change" closeTitle="Not yet" onClose={onClose}>
    {changes.map((change, index) => (
      <Stack key={index} gap="sm">
        {change.categoryName !== changes[index - 1]?.categoryName && (
          <SectionTitle title={change.categoryName} />
        )}
        <Change {...change} />
      </Stack>
    ))}
    <Button title="Save correction" onPress={onSave} />
  </Dialog>
);
