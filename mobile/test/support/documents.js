import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { loadPdfKit } from '../../src/services/pdf';
import { phone, press, screen, waitFor, within } from './index';
import { followLink } from './review';

const HIDDEN_TOO = { includeHiddenElements: true };

/** Gives each page as `{ width, height, text, pieces }`. */
export const readPdf = (bytes) =>
  JSON.parse(
    execFileSync(process.execPath, [join(__dirname, 'readPdf.mjs')], {
      input: bytes,
      maxBuffer: 2 ** 28,
    }),
  );

/** Waits for the document on screen, shares it, and gives what the share sheet got. */
export const share = async (button = 'Share') => {
  const before = phone.shared.length;
  await press(button);
  await waitFor(() => expect(phone.shared).toHaveLength(before + 1));
  return phone.shared.at(-1);
};

export const shareAndRead = async () => {
  const shared = await share('Share or print');
  const pages = readPdf(shared.bytes);
  return { ...shared, pages, text: pages.map(({ text }) => text).join(' ') };
};

/** Gives a list that fills with what each certificate showed as it was captured. */
export const watchCaptures = () => {
  const viewShot = require('react-native-view-shot');
  const capture = viewShot.captureRef;
  const captures = [];
  jest.spyOn(viewShot, 'captureRef').mockImplementation(async (ref, options) => {
    const view = screen.getByTestId('certificate', HIDDEN_TOO);
    const texts = within(view).getAllByText(/./, HIDDEN_TOO);
    const base64 = await capture(ref, options);
    captures.push({
      lines: texts.map(({ props }) => props.children),
      scalesWithFont: texts.some(({ props }) => props.allowFontScaling !== false),
      width: view.props.style.width,
      options,
      jpeg: Buffer.from(base64, 'base64'),
    });
    return base64;
  });
  return captures;
};

/** The words of each of a closed race's documents. The app must be open as an admin. */
export const readEveryDocument = async (race) => {
  const captures = watchCaptures();
  const read = async (path, heading, reading) => {
    await followLink(race, path);
    await screen.findByRole('heading', { name: heading });
    return reading();
  };
  const pdf = (await read('pdf', 'Results PDF', shareAndRead)).text;
  const csv = (await read('csv', 'Results CSV', share)).bytes.toString();
  const text = (await read('text', 'Results as text', share)).message;
  await read('certificates', 'Certificates', shareAndRead);
  const certificate = captures[0].lines.join(' ').replaceAll('\u2060', '');
  return { pdf, csv, text, certificate };
};

// With a cold cache, Babel takes longer over pdfkit than a screen is waited for.
beforeAll(loadPdfKit);
afterEach(() => jest.restoreAllMocks());
