import { distanceM } from '#rules';
import { conflict, found } from '../../http/errors.js';
import { loftOf } from '../accounts/loft.js';
import { allPins, pinsOf, saveDistances, updateEntriesOf } from '../entries/queries.js';
import { aboutOwner } from '../entries/service.js';
import { updateRace } from '../races/queries.js';
import { checkUnsettled } from '../races/service.js';
import { ownBird } from './controlService.js';

const positionOnly = ({ lat, lng }) => ({ lat, lng });

export const moveLiberation = (caller, body) => async (trx, race) => {
  checkUnsettled(race);
  const [before, after] = [race.liberation, positionOnly(body.liberation)];
  const movedM = distanceM(before, after);
  if (movedM === 0) throw conflict('That is the liberation point already.', 'liberation');

  await updateRace(trx, race.id, { liberation: after });
  const measured = (pin) => ({ ...pin, distanceM: distanceM(after, loftOf(pin)) });
  await saveDistances(trx, race.id, (await allPins(trx, race.id)).map(measured));
  return {
    action: 'liberation moved',
    notice: 'the liberation point has moved',
    reason: body.reason,
    detail: { before, after, movedM, ...(await ownBird({ trx, race, caller })) },
  };
};

/** Members see the distances. The position goes only into the line's facts. */
export const correctLoft =
  (caller, { userId, reason, ...body }) =>
  async (trx, race) => {
    checkUnsettled(race);
    const loft = positionOnly(body.loft);
    const pins = await pinsOf(trx, userId, race.id);
    found(pins[0], 'loft');
    const wrong = pins.find((pin) => distanceM(loftOf(pin), loft) > 0);
    if (!wrong) throw conflict("That is this loft's pin already.", 'loft');

    const after = { distanceM: distanceM(race.liberation, loft) };
    await updateEntriesOf(trx, userId, race.id, {
      ...after,
      loftLat: loft.lat,
      loftLng: loft.lng,
      loftMovedM: null,
    });
    return {
      action: 'loft corrected',
      notice: "your loft's pin was corrected, so check it in your profile too",
      reason,
      facts: { loft },
      ...(await aboutOwner(trx, caller, userId, { before: { distanceM: wrong.distanceM }, after })),
    };
  };
