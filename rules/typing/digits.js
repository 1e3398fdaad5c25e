const DIGIT = /\p{Nd}/u;
const NOT_ASCII = /[^ -~]/gu;

/** Unicode lays out each script's digits in a run from zero to nine, and some runs adjoin. */
const valueOf = (digit) => {
  const code = digit.codePointAt(0);
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (code - first) % 10;
};

/** Writes the digits of any script as 0 to 9. */
export const plainDigits = (text) =>
  text.replace(NOT_ASCII, (character) => (DIGIT.test(character) ? valueOf(character) : character));
