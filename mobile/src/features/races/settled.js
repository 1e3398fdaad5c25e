/** "final" or "cancelled" when nothing in the race can be changed until it is reopened, or null. */
export const settledAs = ({ status, finalAt }) => {
  if (status === 'cancelled') return status;
  return finalAt ? 'final' : null;
};
