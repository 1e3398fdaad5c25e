import { hadNoCopy } from './oracle/delivery.js';

/** Counts what can be told only once the day is over. */
export const countOutcome = (outcome) => {
  const { count, presses, diary, books, shown, tables, left } = outcome;
  const rows = tables.flatMap(({ items }) => items);
  const forgotten = diary.forgotten.filter(({ kind }) => kind === 'receipt');
  const missing = forgotten.filter(({ record }) => !diary.receiptOf(record.arrivalId));
  const pressOf = ({ sha256 }) => presses.find((it) => it.sha256 === sha256);
  const wasSignedAfresh = ({ sha256, signedFor }) =>
    signedFor &&
    books.arrivals.some(
      ({ receipt }) => receipt?.sha256 === sha256 && !signedFor.includes(receipt.record.entryId),
    );
  const counts = {
    saved: presses.filter(({ saved }) => saved),
    records: diary.of('receipt'),
    parked: left,
    ranked: rows,
    'ranked with a night deducted': rows.filter(({ flight }) => flight.nightMs > 0),
    'bird changed: signed afresh': presses.filter(wasSignedAfresh),
    'bird changed: reported to the admin': diary.of('wrong bird').filter((it) => !it.refused),
    'restore: record sent again': forgotten.filter((it) => !missing.includes(it)),
    'restore: record with no copy left': missing.filter((it) => hadNoCopy(pressOf(it), outcome)),
  };
  for (const [name, { length }] of Object.entries(counts)) count(name, length);
  shown.flatMap(({ flags }) => flags).forEach(({ name }) => count(`flag: ${name}`));
  if (books.settled.length > 0) count(`race left as: ${books.settled.at(-1)}`);
};
