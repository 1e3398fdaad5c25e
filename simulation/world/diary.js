/**
 * What really reached the server, in order, for the oracle. An event has the server's time `at`, and
 * the true time `trueAt`. A restore takes the latest events back, and they are then `forgotten`.
 */
export const createDiary = (time, clock) => {
  const diary = {
    events: [],
    forgotten: [],
    note: (kind, details) => {
      const event = { ...details, kind, at: clock.now(), trueAt: time.now() };
      diary.events.push(event);
      return event;
    },
    of: (kind) => diary.events.filter((event) => event.kind === kind),
    receiptOf: (id) => diary.of('receipt').find(({ record }) => record.arrivalId === id),
    forgetAfter: (count) => diary.forgotten.push(...diary.events.splice(count)),
  };
  return diary;
};
