import { useCallback, useMemo, useState } from 'react';
import { useResource } from '../../store/useResource';
import { race } from '../races/racesSlice';
import { settledAs } from '../races/settled';
import { RACE_POLL_MS } from '../races/useRace';
import { outcomeNotice } from './reviewText';
import { useViewer } from './useViewer';

/** The viewer, the open dialog and the last decision's notice, for a screen that shows `cards`. */
export const useReviewDesk = (raceId, cards, onDecided) => {
  const { data } = useResource(race, raceId, { pollMs: RACE_POLL_MS });
  const [dialog, setDialog] = useState(null);
  const [notice, setNotice] = useState(null);
  const viewer = useViewer(cards);
  const { open: view, follow } = viewer;

  const onOpen = useCallback(
    (kind, card) => (kind === 'photo' ? view(card) : setDialog({ kind, card })),
    [view],
  );
  const onOutcome = useCallback(
    (outcome) => {
      const card = outcome.value ?? outcome.error.current;
      if (!card) return;
      follow(outcome);
      if (outcome.value) onDecided(card);
      setDialog((open) => (open?.card.id === card.id ? null : open));
      setNotice(outcomeNotice(outcome));
    },
    [follow, onDecided],
  );

  // The admin has gone on to another card, so this one cannot show its own error.
  const onUnseenFailure = useCallback(
    ({ ring }, { message }) =>
      setNotice({ tone: 'warning', message: `${ring} was not approved. ${message}` }),
    [],
  );

  const settled = data && settledAs(data);
  const hasBasketing = Boolean(data?.basketing);
  const shared = useMemo(
    () => ({ onOpen, onOutcome, onUnseenFailure, locked: Boolean(settled), hasBasketing }),
    [onOpen, onOutcome, onUnseenFailure, settled, hasBasketing],
  );

  return {
    shared,
    viewer,
    dialog,
    closeDialog: () => setDialog(null),
    raceName: data?.name,
    settled,
    notice: notice && { ...notice, action: { title: 'OK', onPress: () => setNotice(null) } },
    // Whatever comes or goes around the cards can also leave a button under a thumb.
    surroundings: [dialog, notice, viewer.card, settled].map(Boolean).join(),
  };
};
