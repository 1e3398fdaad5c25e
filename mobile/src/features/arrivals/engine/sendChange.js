import { isChanging, withRecords } from './capture.js';
import { arrivalsHeld } from './copies.js';
import { changed } from './naming.js';
import { acknowledged, startOver } from './sendRecord.js';

/** If the server has none of its records, the capture is signed afresh for the other bird. */
export const settleChange = async (context, { id, raceId }) => {
  const { disk, signAll, onReceipt } = context;
  const held = await arrivalsHeld(context, raceId);
  const capture = disk.find(id);
  if (!capture || !isChanging(capture)) return;

  const arrivals = capture.records.flatMap(({ arrivalId }) => held.get(arrivalId) ?? []);
  if (arrivals.length > 0) {
    arrivals.forEach(onReceipt);
    await disk.note(id, (it) =>
      withRecords(it, ({ arrivalId }) => ({ sent: held.has(arrivalId) })),
    );
  } else {
    await disk.update(id, changed);
    await signAll();
  }
};

/** The server had the first bird already, so the admin is told which it really was. */
export const reportChange = async (context, { id, raceId, changeTo, records }) => {
  const { api, userId, disk, onReceipt } = context;
  const { arrivalId } = records.find(({ sent }) => sent);
  const stillToSay = (it) => (it.changeTo?.id === changeTo.id ? null : it.changeTo);
  const finish = (outcome) =>
    disk.note(id, (it) => ({ ...it, ...outcome, changeTo: stillToSay(it) }));

  try {
    const path = `/arrivals/${arrivalId}/wrong-bird`;
    const reply = await api.post(path, { birdId: changeTo.id }, { asUser: userId });
    onReceipt(acknowledged(reply, { id: arrivalId }));
    return await finish({ reported: changeTo });
  } catch (error) {
    if (error.kind !== 'refused') throw error;
    const isForgotten =
      error.status === 404 && !(await arrivalsHeld(context, raceId)).has(arrivalId);
    // As when the result is final. Its card then shows the first bird, and no report.
    if (!isForgotten) return finish();
    await startOver(context, id);
    throw error;
  }
};
