import { ringSearchKey } from '@pigeon-race/rules';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListScreen, Notice, SearchInput, Stack } from '../../../components';
import { AboveKeyboard } from '../../../services/KeyboardScroll';
import { useResource } from '../../../store/useResource';
import { space } from '../../../theme/theme';
import { useRingSearch } from '../../birds/useRingSearch';
import { settledAs } from '../../races/settled';
import { RACE_POLL_MS } from '../../races/useRace';
import { loftBirds } from '../basketingSlice';
import { NOBODY_ENTERED, tallyOf, tallyText } from '../basketingText';
import { MARKER_KEYBOARD } from '../keyboard';
import { useMarking } from '../useMarking';
import { BirdRow } from './BirdRow';
import { SealForm } from './SealForm';
import { UntickDialog } from './UntickDialog';
import { WholeLoft } from './WholeLoft';

const NO_MATCH = {
  icon: 'magnify',
  title: 'This loft entered no such ring',
  message: 'Check the digits. A bird that is not entered cannot be basketed.',
};

/** Focus passes from the ring to the seal and back, so the keyboard never closes. */
export const LoftBirds = ({ race, userId }) => {
  const raceId = race.id;
  const resource = useResource(loftBirds, { raceId, userId }, { pollMs: RACE_POLL_MS });
  const birds = resource.data?.items ?? [];
  const { found, searching, searchProps } = useRingSearch(resource.data?.items);
  const { inHand, problem, tick, take } = useMarking(raceId, birds);
  const [typingSeal, setTypingSeal] = useState(false);
  const [unticking, setUnticking] = useState(null);
  const ringField = useRef(null);

  const [loft] = birds;
  const tally = tallyOf(birds);
  const frozen = typingSeal || Boolean(settledAs(race));

  const takeOnlyMatch = () => {
    // `found` may lag a key behind.
    const typed = ringSearchKey(searchProps.value);
    const matches = birds.filter(({ ring }) => ringSearchKey(ring).includes(typed));
    if (frozen || !typed || matches.length !== 1) return;
    (matches[0].basketed ? take : tick)(matches[0]);
  };
  const nextBird = () => {
    ringField.current.focus();
    searchProps.onChangeText('');
    take(null);
  };
  const unticked = () => {
    take(null);
    setUnticking(null);
  };

  return (
    <AboveKeyboard>
      <ListScreen
        title={loft?.ownerName ?? 'Basketing'}
        subtitle={loft && tallyText(tally)}
        toolbar={
          <Stack style={styles.search}>
            <SearchInput
              {...searchProps}
              {...MARKER_KEYBOARD}
              ref={ringField}
              label="Find a ring by a few digits"
              onSubmitEditing={takeOnlyMatch}
            />
          </Stack>
        }
        resource={resource}
        items={found}
        top={
          loft &&
          !searching && <WholeLoft race={race} loft={loft} left={tally.birds - tally.basketed} />
        }
        keyOf={({ birdId }) => birdId}
        renderItem={(bird) => (
          <BirdRow
            bird={bird}
            disabled={frozen}
            onTick={tick}
            onUntick={setUnticking}
            onSeal={take}
          />
        )}
        listProps={{ keyboardShouldPersistTaps: 'always' }}
        empty={loft ? NO_MATCH : NOBODY_ENTERED}
        // Under the list, so that a tick moves no row under the thumb.
        footer={
          (inHand || problem) && (
            <>
              <Notice message={problem} />
              {inHand && (
                <SealForm
                  key={inHand.birdId}
                  raceId={raceId}
                  bird={inHand}
                  onTyping={setTypingSeal}
                  onDone={nextBird}
                />
              )}
            </>
          )
        }
      />
      {unticking && (
        <UntickDialog
          raceId={raceId}
          bird={unticking}
          onDone={unticked}
          onClose={() => setUnticking(null)}
        />
      )}
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
