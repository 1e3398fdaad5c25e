/** A timer that gives its own cancel function. Code that is handed it can run on any clock. */
export const later = (ms, run) => {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
};
