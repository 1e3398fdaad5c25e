import { useEffect } from 'react';
import { FormScreen, Notice, Text } from '../../../components';
import { NightFields } from '../../races/components/NightFields';
import { useTimesForm } from '../useTimesForm';
import { CorrectionEnd } from './CorrectionEnd';
import { PauseFields } from './PauseFields';
import { TimeField } from './TimeField';

const NEVER_RESUMED =
  "This race ended while paused. Set when flying resumed. If it never did, set the race's end.";

export const TimesForm = ({ title, race }) => {
  const form = useTimesForm(race);
  return (
    <FormScreen title={title} subtitle={race.name}>
      <Text tone="muted">Results and flags follow the new times.</Text>
      <Notice tone="warning" message={race.endedWhilePaused && NEVER_RESUMED} />
      <TimeField form={form} name="startAt" label="Start" />
      <TimeField form={form} name="endAt" label="End" />
      <NightFields form={form} saved={race.nights} />
      <PauseFields form={form} />
      <CorrectionEnd form={form} title="Save times" />
    </FormScreen>
  );
};

export const PostponeForm = ({ title, race }) => {
  const form = useTimesForm(race);
  const { watch, setValue } = form;
  const lengthMs = race.endAt - race.startAt;
  useEffect(
    () =>
      watch(({ startAt }, { name, type }) => {
        if (name === 'startAt' && type === 'change') setValue('endAt', startAt + lengthMs);
      }).unsubscribe,
    [watch, setValue, lengthMs],
  );

  return (
    <FormScreen title={title} subtitle={race.name}>
      <Text tone="muted">
        The end moves with the start, and entrants are told. If entries have closed, you can reopen
        them afterwards.
      </Text>
      <TimeField form={form} name="startAt" label="New start" />
      <TimeField form={form} name="endAt" label="New end" />
      <NightFields form={form} saved={race.nights} />
      <CorrectionEnd form={form} title="Postpone the race" />
    </FormScreen>
  );
};
