import { useCallback, useRef, useState } from 'react';
import { decidedWith } from './reviewSlice';

const NONE = [];

const shownOf = (cards, card) => {
  const index = cards.findIndex(({ id }) => id === card.id);
  return { card, behind: cards.slice(0, Math.max(index, 0)).map(({ id }) => id) };
};

/**
 * The card that the viewer shows, of `cards`. It changes only by the admin's hand, whatever comes
 * into the list or leaves it, so `behind` remembers which cards have been passed.
 */
export const useViewer = (cards = NONE) => {
  const [shown, setShown] = useState(null);
  const latest = useRef(null);
  latest.current = cards;

  const open = useCallback((card) => setShown(card ? shownOf(latest.current, card) : null), []);

  /** Goes on after a decision, and at the end of the list comes round to the cards passed over. */
  const follow = useCallback(({ value, error }) => {
    const all = latest.current;
    setShown((before) => {
      if (before?.card.id !== (value ?? error.current).id) return before;
      if (error) return { ...before, card: error.current };
      const left = all.filter(({ id }) => !decidedWith(value).includes(id));
      const next = left.find(({ id }) => !before.behind.includes(id)) ?? left[0];
      return next ? shownOf(left, next) : null;
    });
  }, []);

  if (!shown) return { open, follow };

  const listed = cards.find(({ id }) => id === shown.card.id);
  const card = listed?.version >= shown.card.version ? listed : shown.card;
  const others = cards.filter((it) => it !== listed);
  const isBehind = ({ id }) => shown.behind.includes(id);
  const ahead = others.filter((it) => !isBehind(it));
  return {
    open,
    follow,
    card,
    previous: others.findLast(isBehind),
    next: ahead[0],
    ahead: ahead.length,
  };
};
