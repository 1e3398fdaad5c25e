import { useEffect, useState } from 'react';

/** Where the caret is after an edit: before the part at the end that did not change. */
const endOfEdit = (before, after) => {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head += 1;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  return after.length - tail;
};

/** An input's props for text that `tidy` changes as it is typed, with the caret kept in place. */
export const useTidying = (tidy, value, onChange) => {
  const [selection, setSelection] = useState();

  // It is held for one render only, or the user could not move it.
  useEffect(() => {
    if (selection) setSelection(undefined);
  }, [selection]);

  const onChangeText = (typed) => {
    const tidied = tidy(typed);
    onChange(tidied);
    if (tidied === typed) return;
    const caret = tidy(typed.slice(0, endOfEdit(value, typed))).length;
    setSelection({ start: caret, end: caret });
  };
  return { value, selection, onChangeText };
};
