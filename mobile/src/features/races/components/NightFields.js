import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  Button,
  Card,
  CheckCard,
  FieldBox,
  FieldFrame,
  Notice,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '../../../components';
import { DateTimeInput } from '../../../services/DateTimeInput';
import { formatDay, formatHours } from '../../../utils/times';
import { atHours, haveSameHours, hoursOf } from '../nightHours';
import { describeNight } from '../raceText';
import { useNights } from '../useNights';
import { FirstFew } from './FirstFew';

const HOW = 'Filled in from 30 minutes after sunset to 30 minutes before sunrise.';
const OFF = 'Off: the dark counts as flying time, which favours birds that are home the first day.';

const HoursInput = ({ label, value, onChange }) => (
  <Stack grow>
    <FieldFrame label={label}>
      <DateTimeInput mode="time" label={label} value={value} onChange={onChange}>
        <FieldBox>
          <Text>{formatHours(value)}</Text>
        </FieldBox>
      </DateTimeInput>
    </FieldFrame>
  </Stack>
);

const Night = ({ night, error, onChange }) => {
  const input = (end) => ({
    value: night[end],
    onChange: (time) => onChange(atHours(night, { ...night, [end]: time })),
  });
  return (
    <Card>
      <Row spread wrap gap="xs">
        <Text variant="heading" role="heading" aria-level={3}>
          {formatDay(night.from)}
        </Text>
        <Text tone="muted">{describeNight(night).length}</Text>
      </Row>
      <Row>
        <HoursInput label="Dark from" {...input('from')} />
        <HoursInput label="Dark until" {...input('to')} />
      </Row>
      <Notice message={(error?.from ?? error?.to)?.message} />
    </Card>
  );
};

/** Draws nothing for a one-day race. `saved` are the nights that the race has now. */
export const NightFields = ({ form, saved }) => {
  const darkness = useNights(form, saved);
  const { field, fieldState } = useController({ control: form.control, name: 'nights' });
  const { value: nights, onChange } = field;
  const [lastChanged, setLastChanged] = useState(0);
  if (darkness.length === 0 && nights.length === 0) return null;

  const on = nights.length > 0;
  const model = nights[lastChanged] ?? nights[0];
  const changeOne = (index, changed) => {
    setLastChanged(index);
    onChange(nights.map((night, at) => (at === index ? changed : night)));
  };

  return (
    <>
      <SectionTitle title="Nights" />
      <CheckCard
        title="Leave out the hours of darkness"
        subtitle={on ? HOW : OFF}
        checked={on}
        onPress={() => onChange(on ? [] : darkness)}
      />
      <FirstFew items={nights} noun="night" all={fieldState.invalid}>
        {(night, index) => (
          <Night
            key={index}
            night={night}
            error={fieldState.error?.[index]}
            onChange={(changed) => changeOne(index, changed)}
          />
        )}
      </FirstFew>
      <Notice message={fieldState.error?.message} />
      {on && !haveSameHours(nights) && (
        <Button
          kind="secondary"
          icon="weather-night"
          title={`Use ${hoursOf(model)} every night`}
          onPress={() => onChange(nights.map((night) => atHours(night, model)))}
        />
      )}
    </>
  );
};
