import { createContext, useContext } from 'react';

/**
 * What every card of a screen shares: `onOpen(kind, card)` for a dialog, `onOutcome` for a
 * decision, `locked` when the race takes no decisions, and `hasBasketing`.
 */
export const DeskContext = createContext(null);

export const useDesk = () => useContext(DeskContext);
