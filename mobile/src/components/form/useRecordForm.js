import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { mergeEdits, readsAlike } from './mergeEdits';
import { useSchemaForm } from './useSchemaForm';

const TAKEN_UP =
  'This was changed elsewhere. The form now has those changes, and what you typed. Check it, then save.';
const CLASH = 'This was also changed elsewhere. Saving keeps yours.';

// A record from an older cache has no version, and must not pass for a current one.
const versionOf = (record) => record.version ?? 'unknown';

const fieldsLike = (blank) => (record) =>
  Object.fromEntries(Object.entries(blank).map(([name, empty]) => [name, record[name] ?? empty]));

/**
 * A form that edits `record`, or without one makes a new one from `blank`. `valuesOf` gives a
 * record as the form shows it, by default as the fields of `blank`. `save(body, recordId)` gives
 * the thunk, which edits if there is a `recordId` and else creates, and replies with the record.
 *
 * As `record` is loaded afresh, and when a save is refused as stale, fields that the user has not
 * touched follow it.
 */
export const useRecordForm = ({
  schema,
  record,
  blank,
  valuesOf = fieldsLike(blank),
  save,
  onSaved,
}) => {
  const [newId] = useState(() => uuid());
  const [news, setNews] = useState(null);
  const seen = useRef(record);
  const tries = useRef([]);

  const edit = (values, held) => save({ ...values, version: versionOf(held) }, held.id);

  const create = (values) => async (dispatch) => {
    const retyped = tries.current.some((earlier) => !readsAlike(earlier, values));
    const made = await dispatch(save({ ...values, id: newId }));
    if (made.error?.kind !== 'refused') tries.current.push(values);
    if (made.error || !retyped) return made;
    // A try whose reply was lost may have made the record, from what the form held then.
    return dispatch(edit(values, made.payload));
  };

  const form = useSchemaForm({
    schema,
    defaultValues: record ? valuesOf(record) : blank,
    save: (values) => {
      setNews(null);
      return seen.current ? edit(values, seen.current) : create(values);
    },
    onRefused: ({ code, current }) => {
      if (code !== 'stale' || !seen.current) return false;
      const { values, clashes } = mergedWith(current);
      takeUp(current, values);
      clashes.forEach((path) => form.setError(path, { message: CLASH }));
      setNews(TAKEN_UP);
      return true;
    },
    onSaved,
  });

  const mergedWith = (newer) =>
    mergeEdits(valuesOf(seen.current), form.getValues(), valuesOf(newer));

  const takeUp = (newer, values) => {
    seen.current = newer;
    form.reset(valuesOf(newer));
    form.reset(values, { keepDefaultValues: true });
  };

  // A clash is left for the save to meet, so that nobody overwrites a change without being told.
  const follow = useEffectEvent(() => {
    if (form.saving || !record || !seen.current || record.version === seen.current.version) return;
    const { values, clashes } = mergedWith(record);
    if (clashes.length > 0) return;
    if (form.unsaved && !readsAlike(values, form.getValues())) setNews(TAKEN_UP);
    takeUp(record, values);
  });
  useEffect(() => follow(), [record?.version]);

  return { ...form, news };
};
