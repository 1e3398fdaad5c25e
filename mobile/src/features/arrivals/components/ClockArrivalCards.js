import { MINUTE } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Card, Notice, Stack, Text } from '../../../components';
import { useResource } from '../../../store/useResource';
import { useSelectorInView } from '../../../store/useSelectorInView';
import { countOf } from '../../../utils/words';
import { enteredRaces } from '../arrivalsSlice';
import { isPreview } from '../engine/capture';
import { previewReopened, selectCaptures } from '../outboxSlice';
import { useClockable } from '../useArrivals';
import { useWarmGps } from '../usePhoneState';

export const ClockArrivalButton = ({ raceId }) => {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Capture', { raceId });
  return <Button large icon="camera" title="Clock Arrival" onPress={open} />;
};

/** An app that was killed in a preview reopens on it, and one left behind stays in plain sight. */
const UnsubmittedPreviews = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const toReopen = useSelector((state) => state.outbox.previewToReopen);
  const previews = useSelectorInView(selectCaptures).filter(isPreview);

  useEffect(() => {
    if (!toReopen) return;
    dispatch(previewReopened());
    navigation.navigate('Capture', { raceId: toReopen.raceId });
  }, [toReopen, dispatch, navigation]);

  return previews.map(({ id, ring, raceId }) => (
    <Notice
      key={id}
      tone="warning"
      message={`${ring} was photographed, but not submitted.`}
      action={{ title: 'Open', onPress: () => navigation.navigate('Capture', { raceId }) }}
    />
  ));
};

export const ClockArrivalCards = () => {
  const { data } = useResource(enteredRaces, undefined, { pollMs: MINUTE });
  const races = useClockable(data?.items ?? []);
  useWarmGps(races.length > 0);

  return (
    <>
      <UnsubmittedPreviews />
      {races.map(({ id, name, clubName, birds }) => (
        <Card key={id} highlighted>
          <Stack gap="xs">
            <Text variant="title" numberOfLines={2}>
              {name}
            </Text>
            <Text tone="muted">
              {clubName} · {countOf(birds.length, 'bird')} entered
            </Text>
          </Stack>
          <ClockArrivalButton raceId={id} />
        </Card>
      ))}
    </>
  );
};
