import { isChanging, withRecords } from './capture.js';
import { arrivalsHeld } from './copies.js';
import { changed } from './naming.js';
import { acknowledged } from './sendRecord.js';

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
export const reportChange = async (context, { id, changeTo, records }) => {
  const { api, userId, disk, onReceipt } = context;
  const { arrivalId } = records.find(({ sent }) => sent);
  let reported = changeTo;
  try {
    const path = `/arrivals/${arrivalId}/wrong-bird`;
    const reply = await api.post(path, { birdId: changeTo.id }, { asUser: userId });
    onReceipt(acknowledged(reply, { id: arrivalId }));
  } catch (error) {
    // Its card then shows the first bird and no report, and trying from there gives the reason.
    if (error.kind !== 'refused') throw error;
    reported = null;
  }
  const stillToSay = (it) => (it.changeTo?.id === changeTo.id ? null : it.changeTo);
  await disk.note(id, (it) => ({ ...it, reported, changeTo: stillToSay(it) }));
};
