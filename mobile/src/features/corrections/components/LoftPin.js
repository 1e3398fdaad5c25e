import { formatMetres, loftSchema } from '@pigeon-race/rules';
import { useState } from 'react';
import { FormScreen, PositionField, Text } from '../../../components';
import { raceLofts } from '../../basketing/basketingSlice';
import { correctRace } from '../correctionsSlice';
import { useCorrectionForm } from '../useCorrectionForm';
import { Chooser } from './Chooser';
import { Chosen } from './Chosen';
import { CorrectionEnd } from './CorrectionEnd';

const loftCard = ({ ownerName, loftName, distanceM }) => ({
  title: ownerName,
  subtitle: `${loftName} · ${formatMetres(distanceM)}`,
});

const PinForm = ({ title, race, loft, onChange }) => {
  const form = useCorrectionForm({
    schema: loftSchema,
    defaultValues: { loft: loft.loft },
    requestsOf: (data) => [{ method: 'put', url: `/races/${race.id}/lofts/${loft.userId}`, data }],
    command: correctRace,
  });
  return (
    <FormScreen title={title} subtitle={race.name}>
      <Chosen {...loftCard(loft)} onChange={onChange} />
      <Text tone="muted">
        This changes the pin for this race only. Members see the new distance, never the position.
      </Text>
      <PositionField
        form={form}
        name="loft"
        label="Where the loft really is"
        pinLabel="Loft"
        reference={{ position: loft.loft, name: 'its present pin' }}
      />
      <CorrectionEnd form={form} title="Save pin" />
    </FormScreen>
  );
};

export const LoftPin = ({ title, race }) => {
  const [loft, setLoft] = useState(null);
  if (loft) return <PinForm title={title} race={race} loft={loft} onChange={() => setLoft(null)} />;
  return (
    <Chooser
      title={title}
      subtitle={race.name}
      question="Whose pin is wrong?"
      list={raceLofts}
      argument={{ raceId: race.id }}
      searchLabel="Search by fancier or loft"
      keyOf={({ userId }) => userId}
      cardOf={loftCard}
      onChoose={setLoft}
    />
  );
};
