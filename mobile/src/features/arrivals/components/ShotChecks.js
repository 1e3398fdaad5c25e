import { formatDuration, formatPosition, SECOND, stampTime } from '@pigeon-race/rules';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice, Row, Text } from '../../../components';
import { space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';
import { selectInTouch } from '../../time/timeSlice';
import { useFromNow } from '../../time/useNow';
import { capturePlaceCheck, clockCheck, PERMISSION_CHECKS, signatureCheck } from '../checks';
import { timeOf } from '../engine/capture';
import { foresee, reportingCheck, reportWithinMs, secondAttemptCheck } from '../foresight';
import { AllowAction, CheckRow } from './CheckRow';
import { ShotPhoto } from './ShotPhoto';

const choiceBetween = (capture, rivals) => {
  const laterMs = timeOf(capture) - Math.min(...rivals.map(timeOf));
  const by = formatDuration(Math.round(laterMs / SECOND) * SECOND);
  const standing = laterMs > 0 ? `has a later time, by ${by}` : 'has the earliest time';
  return `This shot of ${capture.ring} ${standing}. Choose one above, and submit it.`;
};

const LocationNeeded = ({ location }) => {
  const check = PERMISSION_CHECKS.location[location.state];
  return (
    check && (
      <CheckRow check={check}>
        <Text variant="small">The shot and its time are kept until you can submit it.</Text>
        <AllowAction name="location" permission={location} kind="secondary" />
      </CheckRow>
    )
  );
};

const RaceChecks = ({ capture, race, bird }) => {
  const ntpTime = timeOf(capture);
  const isOverdue = useFromNow((now) => now - ntpTime > reportWithinMs(race));
  return [
    bird && secondAttemptCheck(bird),
    isOverdue && reportingCheck(race, true),
    ...foresee({ race, bird, ntpTime, platform: capture.platform }),
  ]
    .filter(Boolean)
    .map((check) => <CheckRow key={check.title} check={check} />);
};

/** A named shot, with all that the admin will see of it. `lacking` is a location permission. */
export const ShotChecks = ({ capture, rivals, race, bird, lacking }) => {
  const signProblem = useSelector((state) => state.outbox.signProblem);
  const inTouch = useSelector(selectInTouch);
  const stamp = stampTime(capture.sync, capture.reading);
  return (
    <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.body}>
      {lacking && <LocationNeeded location={lacking} />}
      {rivals.length > 0 && <Notice tone="warning" message={choiceBetween(capture, rivals)} />}
      <ShotPhoto capture={capture} />
      <Row spread wrap gap="xs">
        <Text tone="muted">Clocked at</Text>
        <Text variant="display" tone="accent">
          {formatClockTime(stamp.ntpTime)}
        </Text>
      </Row>
      {race && <RaceChecks capture={capture} race={race} bird={bird} />}
      {!lacking && (
        <CheckRow check={capturePlaceCheck(capture, race?.liberation)}>
          {capture.fix && (
            <Text variant="small" tone="muted">
              {formatPosition(capture.fix)}
            </Text>
          )}
        </CheckRow>
      )}
      <CheckRow check={clockCheck(stamp, inTouch)} />
      <CheckRow check={signatureCheck(capture, signProblem)} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  body: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
