/** A timer that gives its own cancel function. Code that is handed it can run on any clock. */
export const later = (ms, run) => {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
};

const FRAME_MS = 16;

/** As `later`, for work that must not hold up the frame that is being drawn. */
export const afterFrame = (run) => {
  let cancel = () => cancelAnimationFrame(frame);
  const frame = requestAnimationFrame(() => (cancel = later(FRAME_MS, run)));
  return () => cancel();
};
