import { StyleSheet } from 'react-native';
import { LoadState, Notice, Stack } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { space } from '../../../theme/theme';
import { saveFailure } from '../checks';
import { nameCapture } from '../clocking';
import { CapturePanel } from './CapturePanel';
import { ShotPhoto } from './ShotPhoto';
import { NextBirdButton, ThumbBar, ThumbButton } from './ThumbBar';

/** A shot's photo, over the tiles that say which bird it is. */
export const ShotNaming = ({
  capture,
  clocking: { race, birds, past },
  steady,
  onCamera,
  onNamed,
}) => {
  const { run, busy, error } = useCommand(nameCapture);
  const onPick = async (birdId) => {
    const outcome = await run({ id: capture.id, bird: birds.find(({ id }) => id === birdId) });
    if (!outcome.error) onNamed();
  };

  return (
    <>
      <Stack grow style={styles.photo}>
        <ShotPhoto capture={capture} zoomable />
        {!race && <LoadState resource={past} />}
      </Stack>
      <CapturePanel birds={birds} pickedId={capture.birdId} onPick={onPick}>
        {(onSearch) => (
          <>
            <Notice message={saveFailure(error)} />
            <ThumbBar
              left={
                onSearch && <ThumbButton icon="magnify" words="Find a ring" onPress={onSearch} />
              }
              middle={<NextBirdButton disabled={busy || !steady} onCamera={onCamera} />}
            />
          </>
        )}
      </CapturePanel>
    </>
  );
};

const styles = StyleSheet.create({ photo: { paddingHorizontal: space.md, paddingTop: space.sm } });
