import { writeDocument } from '../../services/files';
import { fetchResults, fetchWinners } from './fetchResults';
import { fileNameOf, phoneZone } from './documentText';
import { openPdf, PAGE } from './pdf/openPdf';
import { makeResultsPdf } from './pdf/resultsPdf';

// Each maker reports `(step, share done)` as it goes, and gives `{ uri, name, pages, race }`.

const FETCHING = 'Fetching the results';
const FETCHING_SHARE = 0.2;

const stepsOf = (report, making) => ({
  onFetching: (done) => report(FETCHING, done * FETCHING_SHARE),
  onMaking: (done) => report(making, FETCHING_SHARE + done * (1 - FETCHING_SHARE)),
});

const save = async (kind, race, { bytes, ...facts }) => {
  const name = fileNameOf(kind, race);
  return { ...facts, race, name, uri: await writeDocument(name, bytes) };
};

export const makeResults = async (raceId, report) => {
  const { onFetching, onMaking } = stepsOf(report, 'Making the PDF');
  const results = await fetchResults(raceId, onFetching);
  onMaking(0);
  const pdf = await makeResultsPdf({ ...results, zone: phoneZone() }, onMaking);
  return save('Results', results.race, pdf);
};

/** `photograph(award)` gives that certificate as a JPEG. With no winner, there is no file. */
export const makeCertificates = async (raceId, report, photograph) => {
  const { onFetching, onMaking } = stepsOf(report, 'Drawing the certificates');
  const { race, tables, madeAt } = await fetchWinners(raceId, onFetching);
  const awards = tables.flatMap((table) =>
    table.items.map((winner) => ({ race, table, winner, madeAt, zone: phoneZone() })),
  );
  if (awards.length === 0) return { race, pages: 0 };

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
