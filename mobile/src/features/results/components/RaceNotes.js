import { memo, useState } from 'react';
import { Button, Card, Dialog, Mark, Stack, Text } from '../../../components';
import { CorrectionText } from '../../races/components/CorrectionText';
import { basketingText, describeNight, earlierCorrectionsText } from '../../races/raceText';

// More would push the positions off the screen.
const MOST_SHOWN = 2;

const Notes = ({ nights, corrections }) => (
  <>
    {nights.map(describeNight).map(({ hours, length }) => (
      <Mark key={hours} icon="weather-night" tone="info" label={`Night: ${hours} (${length})`} />
    ))}
    {corrections.map((correction, index) => (
      <Card key={index}>
        <CorrectionText correction={correction} />
      </Card>
    ))}
  </>
);

/** What a reader should know of how the positions came about. An old cache has no `nights`. */
export const RaceNotes = memo(({ race }) => {
  const [showingAll, setShowingAll] = useState(false);
  const { nights = [], corrections } = race;
  const hidden = corrections.slice(0, -MOST_SHOWN);
  const cut = nights.length > MOST_SHOWN || hidden.length > 0;
  const earlier = earlierCorrectionsText(race);
  return (
    <Stack gap="sm">
      {race.status !== 'cancelled' && (
        <Mark
          icon="basket-outline"
          tone={race.basketing ? 'good' : 'muted'}
          label={basketingText(race)}
        />
      )}
      <Notes nights={nights.slice(0, MOST_SHOWN)} corrections={corrections.slice(-MOST_SHOWN)} />
      {hidden.some(({ ownBird }) => ownBird) && (
        <Mark
          icon="account-alert-outline"
          tone="warning"
          label="An earlier correction touches its admin's own bird"
        />
      )}
      {cut && (
        <Button
          kind="plain"
          title="All nights and corrections"
          onPress={() => setShowingAll(true)}
        />
      )}
      {showingAll && (
        <Dialog
          title="Nights and corrections"
          closeTitle="Close"
          onClose={() => setShowingAll(false)}
        >
          {earlier && <Text tone="muted">{earlier}</Text>}
          <Notes nights={nights} corrections={corrections} />
        </Dialog>
      )}
    </Stack>
  );
});
