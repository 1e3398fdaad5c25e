import { plainDigits } from './digits.js';

/** Reads "10, 5, 2" or "10 5 2". Gives { value } or { problem }. */
export const readLadder = (typed) => {
  const text = plainDigits(typed);
  const parts = text.split(/[\s,;]+/).filter(Boolean);
  const wrong = parts.find((part) => !/^\d+$/.test(part));
  if (wrong) return { problem: `"${wrong.slice(0, 20)}" is not a whole number of points.` };

  // Points fall down a ladder, so "1,500" is more likely one number than two.
  const grouped = [...text.matchAll(/\b(\d{1,3}),(?=(\d{3})\b)/g)].find(
    ([, left, right]) => right.startsWith('0') || Number(right) > Number(left),
  );
  if (grouped) {
    const [, left, right] = grouped;
    return {
      problem: `"${left},${right}" could be one number or two. Write ${left}${right}, or put a space after the comma.`,
    };
  }
  return { value: parts.map(Number) };
};
