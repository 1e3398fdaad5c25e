import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Header, LoadState, Notice, Row, Stack, Text } from '../../../components';
import { AboveKeyboard } from '../../../services/KeyboardScroll';
import { useCommand } from '../../../store/useCommand';
import { colors, size, space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';
import { changeBird } from '../clocking';
import { CapturePanel } from '../components/CapturePanel';
import { SentPhoto, ShotPhoto } from '../components/ShotPhoto';
import { useRaceClocking } from '../useArrivals';

const BEFORE_SENDING = {
  action: 'Change bird',
  message: 'Pick the bird that it really was. Its time stays the same.',
};
const AFTER_SENDING = {
  action: 'Tell the admin',
  message:
    'The server has this arrival, so only an admin can move its time. Pick the bird that it really was. Picking the first bird again takes that back.',
};

const SETTLED =
  'This race is final or cancelled, so nothing can change unless an admin reopens it.';

/** A capture keeps its first record's id when its bird is changed, and when it is sent. */
const rowOf = (rows, arrivalId) =>
  rows.find(({ id }) => id === arrivalId) ??
  rows.find(({ capture }) => capture?.records[0]?.arrivalId === arrivalId);

const saidBirdId = ({ capture, arrival, birdId }) =>
  capture?.changeTo?.id ?? arrival?.claimedBird?.birdId ?? birdId;

export const WrongBirdScreen = ({ navigation, route: { params } }) => {
  const insets = useSafeAreaInsets();
  const { race, past, rows, birds } = useRaceClocking(params.raceId, { naming: true });
  const row = rowOf(rows, params.arrivalId);
  const [pickedId, setPickedId] = useState(null);
  const command = useCommand(changeBird);
  const isSettled =
    !race && row?.arrival && (past.data?.finalAt || past.data?.status === 'cancelled');
  const { action, message } = row?.arrival ? AFTER_SENDING : BEFORE_SENDING;

  const save = async () => {
    const bird = birds.find(({ id }) => id === pickedId);
    const { error } = await command.run({ arrivalId: params.arrivalId, bird });
    if (!error) navigation.goBack();
  };

  return (
    <Stack grow style={[styles.ground, { paddingTop: insets.top }]}>
      <AboveKeyboard>
        <Stack gap="none" grow style={styles.column}>
          <Header
            title="Which bird was it?"
            subtitle={row && `${row.ring} at ${formatClockTime(row.ntpTime)}`}
          />
          <Stack grow style={styles.body}>
            <Text variant="small" tone="muted">
              {row ? message : 'This arrival is not on this phone.'}
            </Text>
            {!race && <LoadState resource={past} />}
            {row?.capture && <ShotPhoto capture={row.capture} zoomable />}
            {!row?.capture && row?.arrival.photoKey && <SentPhoto arrival={row.arrival} />}
          </Stack>
          {row && (
            <CapturePanel birds={birds} pickedId={pickedId ?? saidBirdId(row)} onPick={setPickedId}>
              {(onSearch) => (
                <>
                  <Notice message={isSettled ? SETTLED : command.error?.message} />
                  <Row>
                    {onSearch && (
                      <Button
                        kind="secondary"
                        icon="magnify"
                        title="Find"
                        label="Find a ring"
                        onPress={onSearch}
                      />
                    )}
                    <Button
                      grow
                      title={action}
                      busy={command.busy}
                      disabled={Boolean(isSettled) || !pickedId || pickedId === saidBirdId(row)}
                      onPress={save}
                    />
                  </Row>
                </>
              )}
            </CapturePanel>
          )}
        </Stack>
      </AboveKeyboard>
    </Stack>
  );
};

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.ground },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.column },
  body: { paddingHorizontal: space.lg, overflow: 'hidden' },
});
