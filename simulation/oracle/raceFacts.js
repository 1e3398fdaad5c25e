// What each of an admin's deeds, or a step of the clock, does to the facts of a race. `settled` is what a reopening can undo,
// latest last.

const endOpenPause = (pauses, at) =>
  pauses.map(({ from, to }) => ({ from, to: to ?? at })).filter(({ from, to }) => from < to);

/** An open pause from before the start was a wait for release. Times that are left out stay. */
const withTimes = (books, { times }) => {
  const { startAt, pauses } = { ...books, ...times };
  return { ...times, pauses: pauses.filter(({ from, to }) => to !== null || from >= startAt) };
};

const undoClose = ({ pauses, closedAt }) => ({
  closedAt: null,
  pauses: pauses.map(({ from, to }, index) => ({
    from,
    to: to === closedAt && index === pauses.length - 1 ? null : to,
  })),
});

export const RACE_EVENTS = {
  // After a step back of the clock, a pause still cannot begin before the last has ended.
  pause: ({ pauses }, { at }) => ({
    pauses: [...pauses, { from: Math.max(at, ...pauses.map(({ to }) => to)), to: null }],
  }),
  resume: ({ pauses }, { at }) => ({ pauses: endOpenPause(pauses, at) }),
  times: withTimes,
  postpone: withTimes,
  edit: withTimes,
  liberation: (books, { liberation }) => ({ liberation }),
  loft: ({ pins }, { userId, loft }) => ({ pins: { ...pins, [userId]: loft } }),
  close: ({ pauses, settled }, { at }) => ({
    closedAt: at,
    pauses: endOpenPause(pauses, at),
    settled: [...settled, 'closed'],
  }),
  cancel: ({ settled }) => ({ settled: [...settled, 'cancelled'] }),
  final: ({ settled }) => ({ settled: [...settled, 'final'] }),
  // Nothing changes a final result, so a step then waits for the reopening.
  'clock step': ({ settled }) => ({ stepWaits: settled.includes('final') }),
  reopen: (books) => ({
    stepWaits: false,
    ...(books.settled.at(-1) === 'closed' && undoClose(books)),
    settled: books.settled.slice(0, -1),
  }),
};
