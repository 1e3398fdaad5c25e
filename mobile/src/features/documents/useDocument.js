import { useEffect, useState } from 'react';

const STARTING = { progress: { step: 'Starting', done: 0 } };

/**
 * Makes a document once, and again on `retry`. Gives one of `progress`, `made` and `error`.
 * Leaving the screen stops the work at its next report.
 */
export const useDocument = (make, raceId) => {
  const [state, setState] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    const show = (next) => wanted && setState(next);
    const report = (step, done) => {
      if (!wanted) throw new Error('The document is no longer wanted.');
      setState({ progress: { step, done } });
    };
    show(STARTING);
    make(raceId, report).then(
      (made) => show({ made }),
      (error) => show({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [make, raceId, attempt]);

  return { ...state, retry: () => setAttempt(attempt + 1) };
};
