import { clustersOf, joinRuns, runsOf, STAND_IN, wordsOf } from './scripts';

// Tall enough for the marks above and below Indic letters.
const LINE_HEIGHT = 1.45;
const BASELINE = 1.05;

/**
 * Sets text in several scripts, which pdfkit cannot: it has one font at a time. A style is
 * `{ size, bold, colour, right, figures }`. Figures are set in Helvetica, which every reader has
 * and which needs no shaping, and a word of them is made smaller where another would be cut.
 */
export const createTypesetter = (doc, faces) => {
  faces.forEach(({ name, font }) => doc.registerFont(name, font));
  let lostLetters = false;

  const widthOf = ({ font, text }, size) => doc.font(font, size).widthOfString(text);

  const measure = (word, style) => {
    const runs = runsOf(faces, word, style);
    lostLetters ||= runs.some(({ text }) => text.includes(STAND_IN));
    return { runs, width: runs.reduce((total, run) => total + widthOf(run, style.size), 0) };
  };

  /** A word wider than a line is cut between letters. Each part is measured as it will join. */
  const partsOf = (word, width, style) => {
    const whole = measure(word, style);
    if (whole.width <= width) return [whole];
    if (style.figures) return [{ ...whole, width, scale: width / whole.width }];
    const parts = [''];
    for (const cluster of clustersOf(word)) {
      const last = parts[parts.length - 1];
      if (last && cluster !== ' ' && measure(last + cluster, style).width > width) parts.push('');
      parts[parts.length - 1] += cluster;
    }
    return parts.map((part, index) => ({ ...measure(part, style), startsLine: index > 0 }));
  };

  const wrap = (text, width, style) => {
    const lines = [];
    for (const part of wordsOf(text).flatMap((word) => partsOf(word, width, style))) {
      const line = lines[lines.length - 1];
      if (line && !part.startsLine && line.width + part.width <= width) {
        line.runs = joinRuns([...line.runs, ...part.runs]);
        line.width += part.width;
      } else {
        lines.push(part);
      }
    }
    return lines;
  };

  const inkedWidth = ({ runs, width }, size) => {
    const { font, text } = runs[runs.length - 1];
    return text.endsWith(' ') ? width - widthOf({ font, text: ' ' }, size) : width;
  };

  const drawLine = ({ runs, scale = 1 }, left, top, size) => {
    doc.x = left;
    for (const { font, text } of runs) {
      doc.font(font, size * scale).text(text, doc.x, top + size * BASELINE, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
    }
  };

  /** Gives `{ height, draw(top) }`, so that pages can be planned before any is drawn. */
  const set = (text, { x, width }, style) => {
    const { size, colour = 'black', right } = style;
    const lines = wrap(text, width, style);
    return {
      height: lines.length * size * LINE_HEIGHT,
      draw: (top) => {
        doc.fillColor(colour);
        lines.forEach((line, index) =>
          drawLine(
            line,
            right ? x + width - inkedWidth(line, size) : x,
            top + index * size * LINE_HEIGHT,
            size,
          ),
        );
      },
    };
  };

  return { set, hasLostLetters: () => lostLetters };
};
