// What each event does to the arrivals, which are kept in the order that they came. Each is
// { id, entry, time, verdict, claimed, wasCredited }, and unless it was entered by hand, { press, receipt }.

const find = ({ arrivals }, id) => arrivals.find((arrival) => arrival.id === id);

const add = ({ arrivals }, arrival) => ({ arrivals: [...arrivals, arrival] });

const change = ({ arrivals }, isChanged, changes) => ({
  arrivals: arrivals.map((it) => (isChanged(it) ? { ...it, ...changes } : it)),
});

const decide = (books, id, verdict) => change(books, (it) => it.id === id, { verdict });

/** One press clocks one bird in all of its categories. */
const isTwinOf = (arrival) => (other) =>
  other.press === arrival.press && other.entry.birdId === arrival.entry.birdId;

/**
 * The press now clocks the other bird in each of its categories, and the first bird in none. A
 * rejection was of the first bird, so it does not follow.
 */
const credit = (books, { id, birdId, seen }, { entries }) => {
  const credited = find(books, id);
  const wanted = entries.filter((entry) => entry.birdId === birdId);
  const placeOf = (arrival) =>
    wanted.find((entry) => seen.some((it) => it.id === arrival.id && it.entryId === entry.id));
  const approvalOf = ({ verdict }) => (verdict?.approved ? verdict : null);
  const isTouched = (it) =>
    isTwinOf(credited)(it) || isTwinOf({ ...credited, entry: wanted[0] })(it);
  const moved = (arrival) =>
    placeOf(arrival)
      ? {
          ...arrival,
          entry: placeOf(arrival),
          claimed: null,
          wasCredited: true,
          verdict: approvalOf(arrival),
        }
      : { ...arrival, verdict: { approved: false } };
  const added = [...new Set(seen.map((it) => it.id))].filter((it) => !find(books, it));
  const arrivals = [
    ...books.arrivals.map((it) => (isTouched(it) ? moved(it) : it)),
    ...added.map((it) => moved({ ...credited, id: it, verdict: null })),
  ];
  const isWhole = wanted.every((entry) =>
    arrivals.some((it) => it.press === credited.press && it.entry === entry),
  );
  const faults = isWhole ? [] : ['A credit left out a category of the other bird.'];
  return { arrivals, faults: [...books.faults, ...faults] };
};

export const ARRIVAL_EVENTS = {
  receipt: (books, receipt, { entries, presses }) =>
    add(books, {
      id: receipt.record.arrivalId,
      entry: entries.find(({ id }) => id === receipt.record.entryId),
      time: receipt.record.ntpTime,
      press: presses.find(({ sha256 }) => sha256 === receipt.sha256),
      receipt,
    }),
  'hand entry': (books, { id, entry, ntpTime }) => add(books, { id, entry, time: ntpTime }),
  approve: (books, { id, withoutPhoto }) => decide(books, id, { approved: true, withoutPhoto }),
  reject: (books, { id }) => decide(books, id, { approved: false }),
  'wrong bird': (books, { id, birdId }) => {
    const arrival = find(books, id);
    const claimed = birdId === arrival.entry.birdId ? null : birdId;
    return change(books, isTwinOf(arrival), { claimed });
  },
  credit,
};
