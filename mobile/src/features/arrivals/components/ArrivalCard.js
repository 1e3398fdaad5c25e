import { formatVelocity } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  ConfirmButton,
  FlagList,
  Row,
  Stack,
  StatusPill,
  Text,
} from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { formatClockTime, formatDay } from '../../../utils/times';
import { countOf } from '../../../utils/words';
import { signatureCheck } from '../checks';
import { discardCapture, retryCapture } from '../clocking';
import { isPreview, isUnnamed } from '../engine/capture';
import { ArrivalNotes } from './ArrivalNotes';
import { PhotoProgress } from './PhotoProgress';

const PILLS = {
  unnamed: { label: 'To name', icon: 'tag-outline', tone: 'warning' },
  preview: { label: 'Not submitted', icon: 'image-outline', tone: 'warning' },
  queued: { label: 'Queued', icon: 'cellphone-arrow-down', tone: 'accent' },
  parked: { label: 'Parked', icon: 'alert-circle-outline', tone: 'bad' },
  uploaded: { label: 'Sent', icon: 'cloud-check-outline', tone: 'info' },
  flagged: { label: 'Flagged', icon: 'flag', tone: 'warning' },
  approved: { label: 'Approved', icon: 'check-circle', tone: 'good' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'bad' },
};

const UNREADABLE = 'This app cannot read it, so it is kept as it is. Retry after updating the app.';

const whyParked = ({ capture, arrival, refusal }) =>
  capture?.unreadable ? UNREADABLE : (refusal ?? (arrival && capture?.photoRefusal));

const localState = ({ capture }, parked) => {
  if (parked) return 'parked';
  if (isUnnamed(capture)) return 'unnamed';
  return isPreview(capture) ? 'preview' : 'queued';
};

const ParkedActions = ({ captureId }) => {
  const retry = useCommand(retryCapture);
  return (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        icon="refresh"
        title="Retry"
        busy={retry.busy}
        onPress={() => retry.run(captureId)}
      />
      <ConfirmButton
        title="Remove"
        command={discardCapture}
        argument={captureId}
        question={{
          title: 'Remove it from this phone?',
          message: 'Whatever has not reached the server is lost for good. Ask your admin first.',
          confirmTitle: 'Yes, remove it',
        }}
      />
    </Row>
  );
};

const OnThisPhone = ({ capture, arrival }) => {
  const navigation = useNavigation();
  const signProblem = useSelector((state) => state.outbox.signProblem);
  if (isPreview(capture)) {
    const open = () =>
      navigation.navigate('Capture', { raceId: capture.raceId, shotId: capture.id });
    return (
      <>
        <Text tone="muted">Its time is kept, but it does not count until you submit it.</Text>
        <Button
          kind="secondary"
          title={isUnnamed(capture) ? 'Name the bird' : 'Open preview'}
          onPress={open}
        />
      </>
    );
  }
  const { title, advice = '' } = signatureCheck(capture, signProblem);
  const unsent = capture.key ? 'It sends by itself.' : `${title}. ${advice}`;
  return (
    <>
      <Text tone="muted">
        {arrival ? 'The server has its time. The photo follows.' : `On this phone. ${unsent}`}
      </Text>
      <PhotoProgress captureId={capture.id} />
    </>
  );
};

const WrongBird = ({ row: { id, raceId, ring, arrival, capture } }) => {
  const navigation = useNavigation();
  const canChange = arrival ? !arrival.byHand && !arrival.afterFinal : capture.submitted;
  const arrivalId = arrival ? id : capture.records[0]?.arrivalId;
  const title = arrival ? 'Wrong bird?' : 'Change bird';
  const open = () => navigation.navigate('ChangeBird', { raceId, arrivalId });
  return (
    canChange && <Button kind="plain" title={title} label={`${title} ${ring}`} onPress={open} />
  );
};

const Outcome = ({ arrival: { status, flight, position, points, rejectReason }, settled }) => {
  if (status === 'rejected') return <Text>Reason: {rejectReason}</Text>;
  if (status !== 'approved') return settled && <Text tone="muted">Waiting for an admin.</Text>;
  if (position === null) return <Text tone="muted">It has no flight time, so no position.</Text>;
  return (
    <Row spread wrap>
      <Text variant="heading" tone="good">
        Position {position}
      </Text>
      <Text variant="strong">
        {formatVelocity(flight.velocityMpm)} m/min · {countOf(points, 'point')}
      </Text>
    </Row>
  );
};

/** One of `arrivalRows`. On a race's own screen, `inRace` leaves out the race's name and day. */
export const ArrivalCard = ({ row, inRace }) => {
  const { ring, raceName, categoryName, ntpTime, arrival, capture } = row;
  const parked = whyParked(row);
  return (
    <Card>
      <Stack gap="xs">
        <Row spread wrap gap="sm">
          <Text variant="heading">{ring ?? 'A bird'}</Text>
          <StatusPill {...PILLS[arrival?.status ?? localState(row, parked)]} />
        </Row>
        {!capture?.unreadable && (
          <>
            <Row spread wrap gap="xs">
              <Text variant="title">{formatClockTime(ntpTime)}</Text>
              <WrongBird row={row} />
            </Row>
            <Text variant="small" tone="muted">
              {inRace
                ? categoryName
                : [raceName, categoryName, formatDay(ntpTime)].filter(Boolean).join(' · ')}
            </Text>
          </>
        )}
      </Stack>
      {arrival && <FlagList flags={arrival.flags} />}
      {arrival && <ArrivalNotes arrival={arrival} changeTo={capture?.changeTo} />}
      {arrival && <Outcome arrival={arrival} settled={!capture && !arrival.afterFinal} />}
      {parked ? (
        <>
          <Text tone="bad">{parked}</Text>
          <ParkedActions captureId={capture.id} />
        </>
      ) : (
        capture && <OnThisPhone capture={capture} arrival={arrival} />
      )}
    </Card>
  );
};
