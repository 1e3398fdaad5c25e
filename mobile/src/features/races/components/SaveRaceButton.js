import { checkInput, isRisingLadder, raceSchema } from '@pigeon-race/rules';
import { useState } from 'react';
import { ConfirmDialog } from '../../../components';
import { LongFormEnd } from './LongFormEnd';

const newlyRising = (typed, saved) =>
  (checkInput(raceSchema, typed).value?.categories ?? []).filter(
    ({ id, pointsLadder }) =>
      isRisingLadder(pointsLadder) &&
      String(pointsLadder) !== String(saved.find((it) => it.id === id)?.pointsLadder),
  );

/** Asks about a ladder that rises, unless it is already in the `saved` categories. */
export const SaveRaceButton = ({ form, saved = [] }) => {
  const [rising, setRising] = useState([]);
  const save = () => {
    setRising([]);
    return form.submit();
  };
  const askOrSave = () => {
    const found = newlyRising(form.getValues(), saved);
    return found.length > 0 ? setRising(found) : save();
  };

  return (
    <>
      <LongFormEnd form={form} title="Save race" onPress={askOrSave} />
      {rising.length > 0 && (
        <ConfirmDialog
          title="More points for a lower place?"
          message={`In ${rising.map(({ name }) => name).join(' and ')}, a slower bird would get more points than a faster one. A ladder starts with the winner's points, like 10, 5, 2.`}
          kind="primary"
          confirmTitle="Save as it is"
          closeTitle="Change it"
          onConfirm={save}
          onClose={() => setRising([])}
        />
      )}
    </>
  );
};
