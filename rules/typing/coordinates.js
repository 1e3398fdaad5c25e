import { plainDigits } from './digits.js';

const NUMBER = /[-+]?(?:\d+\.?\d*|\.\d+)/g;
const HEMISPHERE = /[NSEW]/g;
const LONGEST = 100;
// Federations print 51° 03' 12.5" as 510312.5, or as 51, 03, 12.5.
const PACKED = /(^|[^\d.])(\d{1,3})(\d\d)(\d\d)(?!\d)/g;
const LISTED = /^([-+]?\d+), *(\d+), *([\d.]+)[\s,;]+([-+]?\d+), *(\d+), *([\d.]+)$/;

class Unreadable extends Error {}
const refuse = (problem) => {
  throw new Unreadable(problem);
};

const normalise = (text) =>
  plainDigits(text)
    .toUpperCase()
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘″”“"]/g, "'")
    .replace(/[()[\]]/g, ' ')
    .replace(/\//g, ';')
    .trim();

/** "13,08 80,27" has decimal commas; in "13,08" nothing tells a decimal comma from a separator. */
const withDecimalPoints = (text) => {
  if (text.includes('.') || !/\d,\d/.test(text)) return text;
  if (/\d,\d+,\d/.test(text) || !/[\s;°NSEW]/.test(text)) {
    refuse('The commas could be decimal marks. Use points, like 13.0827, 80.2707.');
  }
  return text.replace(/(\d),(\d)/g, '$1.$2');
};

const splitAt = (text, index) => [text.slice(0, index), text.slice(index)];

const halves = (text) => {
  const letters = [...text.matchAll(HEMISPHERE)];
  if (letters.length === 2) {
    return splitAt(text, letters[0].index === 0 ? letters[1].index : letters[0].index + 1);
  }
  if (letters.length > 0) refuse('Give N or S for the latitude, and E or W for the longitude.');
  const degrees = [...text.matchAll(/[-+]?[\d.]+\s*°/g)];
  if (degrees.length === 2) return splitAt(text, degrees[1].index);
  const parts = text.split(/[,;]/.test(text) ? /[,;]/ : /\s+/).filter((part) => part.trim());
  if (parts.length > 2) refuse('Put one comma between the latitude and the longitude.');
  if (parts.length < 2 || degrees.length > 0) refuse('Give both a latitude and a longitude.');
  return parts;
};

const unpacked = (parts) => {
  const spaced = parts.map((part) => part.replace(PACKED, '$1$2 $3 $4'));
  if (spaced.filter((part, index) => part !== parts[index]).length === 1) {
    refuse('Write both in degrees, like 51.0535, 4.2584, or both like 510312.5/041530.2.');
  }
  return spaced;
};

const angleOf = (half) => {
  const numbers = half.match(NUMBER) ?? [];
  const [degrees, minutes = 0, seconds = 0] = numbers.map(Number);
  const wellFormed =
    numbers.length > 0 &&
    numbers.length <= 3 &&
    numbers.slice(0, -1).every((number) => !number.includes('.')) &&
    numbers.slice(1).every((number) => !/^[-+]/.test(number)) &&
    !/[-+.]/.test(half.replace(NUMBER, ''));
  if (!wellFormed) refuse(`"${half.trim()}" is not degrees, or degrees, minutes and seconds.`);
  if (minutes >= 60 || seconds >= 60) refuse('Minutes and seconds must be under 60.');

  const minus = numbers[0].startsWith('-');
  if (minus && /[NSEW]/.test(half)) refuse('Use a minus sign or N, S, E and W, but not both.');
  const size = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return minus || /[SW]/.test(half) ? -size : size;
};

const positionOf = (text) => {
  if (text.length > LONGEST || /[^\d\s.,;:°'NSEW+-]/.test(text)) {
    refuse('Type a latitude and a longitude, like 13.0827, 80.2707.');
  }
  const parts = unpacked(halves(withDecimalPoints(text.replace(LISTED, '$1 $2 $3; $4 $5 $6'))));
  if (parts.every((part) => /[NS]/.test(part)) || parts.every((part) => /[EW]/.test(part))) {
    refuse('Give N or S for the latitude, and E or W for the longitude.');
  }
  const [lat, lng] = (/[EW]/.test(parts[0]) ? parts.reverse() : parts).map(angleOf);
  return { lat, lng };
};

/** Reads a pair in decimal degrees, or in degrees, minutes and seconds. Gives { value } or { problem }. */
export const readCoordinates = (text) => {
  try {
    return { value: positionOf(normalise(text)) };
  } catch (error) {
    if (error instanceof Unreadable) return { problem: error.message };
    throw error;
  }
};
