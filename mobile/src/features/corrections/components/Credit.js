import { creditSchema } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  FormScreen,
  ListCard,
  Notice,
  Screen,
  SectionTitle,
  SegmentTabs,
  Text,
  useField,
} from '../../../components';
import { useResource } from '../../../store/useResource';
import { formatTimeSince } from '../../../utils/times';
import { arrivalCard, arrivalCards, correctArrival } from '../correctionsSlice';
import { useCorrectionForm } from '../useCorrectionForm';
import { birdCard, BirdChooser } from './BirdChooser';
import { Chooser } from './Chooser';
import { Chosen } from './Chosen';
import { CorrectionEnd } from './CorrectionEnd';

const STATES = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'decided', label: 'Decided' },
];

const cardOf = (race, { ring, ownerName, categoryName, ntpTime }) => ({
  title: ring,
  subtitle: `${ownerName} · ${categoryName} · ${formatTimeSince(race.startAt, ntpTime)}`,
});

export const ArrivalChooser = ({ title, race }) => {
  const navigation = useNavigation();
  const [state, setState] = useState('waiting');
  return (
    <Chooser
      title={title}
      subtitle={race.name}
      question="Which arrival names the wrong bird?"
      list={arrivalCards}
      argument={{ raceId: race.id, state }}
      searchLabel="Search by ring or fancier"
      offers={({ byHand }) => !byHand}
      cardOf={(arrival) => cardOf(race, arrival)}
      onChoose={({ id }) => navigation.replace('Credit', { raceId: race.id, arrivalId: id })}
    >
      <SegmentTabs tabs={STATES} value={state} onChange={setState} />
    </Chooser>
  );
};

const CreditForm = ({ title, race, arrival, bird, onChange }) => {
  const form = useCorrectionForm({
    schema: creditSchema,
    defaultValues: { birdId: bird.birdId },
    requestsOf: (data) => [
      {
        method: 'post',
        url: `/arrivals/${arrival.id}/credit`,
        data: { ...data, seenBirdId: arrival.birdId },
      },
    ],
    command: correctArrival,
  });
  const { error } = useField(form, 'birdId');
  return (
    <FormScreen title={title} subtitle={race.name}>
      <SectionTitle title="Named as" />
      <ListCard {...cardOf(race, arrival)} />
      <SectionTitle title="It was really" />
      <Chosen {...birdCard(bird)} onChange={onChange} />
      <Notice message={error} />
      <Text tone="muted">
        The signed time and photo stand. {arrival.ring} no longer counts as home.
      </Text>
      <CorrectionEnd form={form} title="Credit this bird" />
    </FormScreen>
  );
};

/** With the `birdId` that the arrival's owner has reported, it opens on that bird. */
export const Credit = ({ title, race, arrivalId, birdId }) => {
  const resource = useResource(arrivalCard, arrivalId);
  const [chosen, setChosen] = useState();
  const arrival = resource.data;
  if (!arrival) return <Screen title={title} resource={resource} />;

  const reported = birdId && arrival.claimedBird?.birdId === birdId && arrival.claimedBird;
  const bird = chosen === undefined ? reported : chosen;
  return bird ? (
    <CreditForm {...{ title, race, arrival, bird }} onChange={() => setChosen(null)} />
  ) : (
    <BirdChooser
      title={title}
      race={race}
      userId={arrival.userId}
      offers={(other) => other.birdId !== arrival.birdId}
      question={`Which bird was it, if not ${arrival.ring}?`}
      onChoose={setChosen}
    />
  );
};
