import { writeDocument } from '../../services/files';
import { fetchBasketing, fetchLeaders, fetchResults, fetchWinners } from './fetchResults';
import { fileNameOf, phoneZone } from './documentText';
import { makeBasketingPdf } from './pdf/basketingPdf';
import { openPdf, PAGE } from './pdf/openPdf';
import { makeResultsPdf } from './pdf/resultsPdf';
import { resultsCsv } from './resultsCsv';
import { PLACES_SHARED, resultsText } from './resultsText';

// Each maker reports `(step, share done)` as it goes, and gives `{ race }` with what it made: a
// file is `{ uri, name, type }`, and a PDF has `pages` too.

const FETCHING = 'Fetching the race';
const FETCHING_SHARE = 0.2;

const stepsOf = (report, making) => ({
  onFetching: (done) => report(FETCHING, done * FETCHING_SHARE),
  onMaking: (done) => report(making, FETCHING_SHARE + done * (1 - FETCHING_SHARE)),
});

const TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

const save = async (kind, race, { bytes, ...facts }, ending = 'pdf') => {
  const [name, type] = [`${fileNameOf(kind, race)}.${ending}`, TYPES[ending]];
  return { ...facts, race, name, type, uri: await writeDocument(name, bytes, type) };
};

export const makeResults = async (raceId, report) => {
  const { onFetching, onMaking } = stepsOf(report, 'Making the PDF');
  const results = await fetchResults(raceId, onFetching);
  onMaking(0);
  const pdf = await makeResultsPdf({ ...results, zone: phoneZone() }, onMaking);
  return save('Results', results.race, pdf);
};

export const makeCsv = async (raceId, report) => {
  const { onFetching, onMaking } = stepsOf(report, 'Making the CSV');
  const results = await fetchResults(raceId, onFetching);
  const csv = await resultsCsv({ ...results, zone: phoneZone() }, onMaking);
  return save('Results', results.race, csv, 'csv');
};

export const makeText = async (raceId, report) => {
  report(FETCHING, 0);
  const results = await fetchLeaders(raceId, PLACES_SHARED);
  return { race: results.race, text: resultsText({ ...results, zone: phoneZone() }) };
};

/** With no bird entered, there is no file. */
export const makeBasketingSheet = async (raceId, report) => {
  const { onFetching, onMaking } = stepsOf(report, 'Making the PDF');
  const { race, ...list } = await fetchBasketing(raceId, onFetching);
  if (list.birds.length === 0) return { race };
  const pdf = await makeBasketingPdf({ race, ...list, zone: phoneZone() }, onMaking);
  return save('Basketing', race, pdf);
};

/** `photograph(award)` gives that certificate as a JPEG. With no winner, there is no file. */
export const makeCertificates = async (raceId, report, photograph) => {
  const { onFetching, onMaking } = stepsOf(report, 'Drawing the certificates');
  const { race, tables, madeAt } = await fetchWinners(raceId, onFetching);
  const awards = tables.flatMap((table) =>
    table.items.map((winner) => ({ race, table, winner, madeAt, zone: phoneZone() })),
  );
  if (awards.length === 0) return { race };

  const { doc, finish } = await openPdf({ title: `Certificates: ${race.name}`, madeAt });
  for (const [index, award] of awards.entries()) {
    onMaking(index / awards.length);
    const picture = await photograph(award);
    doc.addPage().image(picture, 0, 0, { ...PAGE });
  }
  const unwon = tables.filter(({ total }) => total === 0).length;
  const note =
    unwon > 0
      ? `No winner, so no certificate, in ${unwon} of the ${tables.length} categories.`
      : null;
  return save('Certificates', race, { bytes: await finish(), pages: awards.length, note });
};
