/** What this person can do about the race now, most pressing first. */
export const actionsFor = ({ status, myRole, enrolmentOpen, endedWhilePaused }, waiting) => {
  if (status === 'cancelled') return [];
  const admin = myRole === 'admin';
  const flown = status !== 'draft' && status !== 'open';
  // A start that is corrected into the future can leave arrivals waiting in an open race.
  const toReview = admin && waiting > 0;
  return [
    status === 'draft' && 'publish',
    admin && endedWhilePaused && 'sayWhenResumed',
    admin && status === 'paused' && 'resume',
    enrolmentOpen && 'enrol',
    enrolmentOpen && 'suggest',
    toReview && 'review',
    admin && status === 'open' && !enrolmentOpen && 'reopenEntries',
    flown && 'results',
    admin && flown && !toReview && 'review',
    admin && status === 'live' && 'pause',
  ].filter(Boolean);
};
