import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog, LoadState, Notice, Stack } from '../../../components';
import { buzz } from '../../../services/device';
import { AboveKeyboard } from '../../../services/KeyboardScroll';
import { isPermitted } from '../../../services/permissions';
import { useCommand } from '../../../store/useCommand';
import { colors, size, space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';
import { useSteadyFor } from '../../../utils/useSteady';
import { saveFailure } from '../checks';
import { nameCapture, submitCapture } from '../clocking';
import { isUnnamed, timeOf } from '../engine/capture';
import { CapturePanel } from './CapturePanel';
import { PreviewHeading } from './PreviewHeading';
import { ShotChecks } from './ShotChecks';
import { ShotPhoto } from './ShotPhoto';
import { ThumbBar, ThumbButton } from './ThumbBar';

// The second half of a double tap must not act on a photo that nobody has seen.
const DOUBLE_TAP_MS = 600;

const timesOf = (captures) => captures.map((it) => formatClockTime(timeOf(it))).join(' and ');

/**
 * A shot that waits to be named or submitted. Where the shutter was lies only the way back to it,
 * so a stray press there costs nothing. `onCamera(birdId)` is left out if there is no camera.
 */
export const Preview = ({
  capture,
  shots,
  clocking,
  location,
  onCamera,
  onSubmitted,
  ...heading
}) => {
  const { race, birds, past } = clocking;
  const insets = useSafeAreaInsets();
  const [changing, setChanging] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const name = useCommand(nameCapture);
  const submit = useCommand(submitCapture);
  const busy = !useSteadyFor(DOUBLE_TAP_MS) || submit.busy || name.busy;

  const picking = changing || isUnnamed(capture);
  const birdWithId = (birdId) => birds.find(({ id }) => id === birdId);
  const sameBird = shots.filter(({ birdId }) => birdId === capture.birdId);
  const rivals = sameBird.filter(({ id }) => id !== capture.id);
  const lacking = !capture.fix && !isPermitted(location.state) && location;

  const onPick = async (birdId) => {
    const { error } = await name.run({ id: capture.id, bird: birdWithId(birdId) });
    if (!error) setChanging(false);
  };
  const onSubmit = async () => {
    const { error } = await submit.run({ id: capture.id, insteadOf: rivals });
    setChoosing(false);
    if (error) return;
    buzz();
    onSubmitted(capture);
  };
  const toCamera = (icon, words, birdId) =>
    onCamera && (
      <ThumbButton {...{ icon, words }} disabled={busy} onPress={() => onCamera(birdId)} />
    );

  return (
    <View style={[StyleSheet.absoluteFill, styles.ground, { paddingTop: insets.top }]}>
      <AboveKeyboard>
        <Stack gap="none" grow style={styles.column}>
          <PreviewHeading
            {...{ capture, picking, ...heading }}
            shots={picking || rivals.length === 0 ? shots : sameBird}
            onChangeBird={() => setChanging(true)}
          />
          {picking ? (
            <Stack grow style={styles.padded}>
              <ShotPhoto capture={capture} zoomable />
              {!race && <LoadState resource={past} />}
            </Stack>
          ) : (
            <ShotChecks {...{ capture, rivals, race, lacking }} bird={birdWithId(capture.birdId)} />
          )}
          <CapturePanel
            birds={picking ? birds : undefined}
            pickedId={capture.birdId}
            onPick={onPick}
          >
            {(onSearch) => (
              <>
                <Notice message={saveFailure(submit.error ?? name.error)} />
                <ThumbBar
                  left={
                    picking
                      ? onSearch && (
                          <ThumbButton icon="magnify" words="Find a ring" onPress={onSearch} />
                        )
                      : toCamera('camera-retake-outline', 'Retake', capture.birdId)
                  }
                  middle={toCamera('camera-outline', 'Next bird', null)}
                  right={
                    !picking && (
                      <ThumbButton
                        kind="primary"
                        icon="check-bold"
                        words="Submit"
                        disabled={busy || Boolean(lacking)}
                        onPress={rivals.length > 0 ? () => setChoosing(true) : onSubmit}
                      />
                    )
                  }
                />
              </>
            )}
          </CapturePanel>
        </Stack>
      </AboveKeyboard>
      {choosing && (
        <ConfirmDialog
          title={`Keep ${timesOf([capture])}?`}
          message={`${capture.ring} was also photographed at ${timesOf(rivals)}. That is discarded for good.`}
          confirmTitle="Yes, submit this one"
          kind="primary"
          busy={submit.busy}
          onConfirm={onSubmit}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.ground },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.column },
  padded: { paddingHorizontal: space.md, paddingTop: space.sm },
});
