import { conflict, found, invalid } from '../../http/errors.js';
import { fixedFacts } from '../arrivals/facts.js';
import { findReceiptFacts } from '../arrivals/intakeQueries.js';
import { storeArrival } from '../arrivals/intakeService.js';
import { findArrival } from '../arrivals/queries.js';
import { aboutOwner } from '../entries/service.js';
import { bumpRevision } from '../races/revision.js';
import { checkUnsettled } from '../races/service.js';

const UNSIGNED = { record: '', signature: '', keyId: '', photoSha256: '', seq: 0 };

const idTaken = () => conflict('Another arrival has this id.', 'id');

export const enterByHand =
  (caller, { id, entryId, ntpTime, witness, reason }) =>
  async (trx, race, at) => {
    const known = await findArrival(trx, { id });
    if (
      known?.witness === witness &&
      known.ntpTime === ntpTime &&
      (known.entryId === entryId || known.namedBirdId)
    )
      return null;
    if (known) throw idTaken();
    checkUnsettled(race);
    if (ntpTime > at) throw invalid('That time is still to come.', 'ntpTime');

    const given = { ...UNSIGNED, id, entryId, ntpTime, witness, userId: caller.ownerId };
    const entry = found(await findReceiptFacts(trx, { ...given, sessionId: '' }), 'entry');
    const receipt = { receivedAt: at, receiptFlags: '[]', firstContactAt: null, photoAt: null };
    const revision = await bumpRevision(trx, race.id);
    const arrival = await storeArrival(
      trx,
      { ...race, revision },
      { ...entry, ...given, ...receipt },
    );
    if (!arrival) throw idTaken();
    return {
      action: 'entered by hand',
      notice: `a time was entered by hand for ${entry.ring}`,
      ...{ arrivalId: id, ring: entry.ring, reason },
      facts: { ...fixedFacts(arrival), entryId, ntpTime, witness },
      ...(await aboutOwner(trx, caller, entry.userId, { witness, ntpTime })),
    };
  };
