import { useState } from 'react';
import { ConfirmDialog, Notice } from '../../../components';
import { buzz } from '../../../services/device';
import { isPermitted } from '../../../services/permissions';
import { useCommand } from '../../../store/useCommand';
import { formatClockTime } from '../../../utils/times';
import { saveFailure } from '../checks';
import { submitCapture } from '../clocking';
import { timeOf } from '../engine/capture';
import { CapturePanel } from './CapturePanel';
import { ShotChecks } from './ShotChecks';
import { NextBirdButton, ThumbBar, ThumbButton } from './ThumbBar';

const timesOf = (captures) => captures.map((it) => formatClockTime(timeOf(it))).join(' and ');

/** A named shot's checks, over Submit. `rivals` are the other shots of its bird. */
export const ShotSubmission = ({
  capture,
  rivals,
  clocking: { race, birds },
  location,
  steady,
  onCamera,
  onSubmitted,
}) => {
  const [choosing, setChoosing] = useState(false);
  const submit = useCommand(submitCapture);
  const disabled = submit.busy || !steady;
  const bird = birds.find(({ id }) => id === capture.birdId);
  const lacking = !capture.fix && !isPermitted(location.state) && location;

  const onSubmit = async () => {
    const { error } = await submit.run({ id: capture.id, insteadOf: rivals });
    setChoosing(false);
    if (error) return;
    buzz();
    onSubmitted(capture);
  };

  return (
    <>
      <ShotChecks {...{ capture, rivals, race, bird, lacking }} />
      <CapturePanel>
        {() => (
          <>
            <Notice message={saveFailure(submit.error)} />
            <ThumbBar
              left={
                onCamera && (
                  <ThumbButton
                    icon="camera-retake-outline"
                    words="Retake"
                    disabled={disabled}
                    onPress={() => onCamera(capture.birdId)}
                  />
                )
              }
              middle={<NextBirdButton disabled={disabled} onCamera={onCamera} />}
              right={
                <ThumbButton
                  kind="primary"
                  icon="check-bold"
                  words="Submit"
                  disabled={disabled || Boolean(lacking)}
                  onPress={rivals.length > 0 ? () => setChoosing(true) : onSubmit}
                />
              }
            />
          </>
        )}
      </CapturePanel>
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
    </>
  );
};
