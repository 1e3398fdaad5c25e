/** Gives `inTurn(task)`, which starts each task once those before it have ended. */
export const takeTurns = () => {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};

/** Never runs `pass` twice at once: calls made during a pass are answered by one more. */
export const oneAtATime = (pass) => {
  const inTurn = takeTurns();
  let next = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return pass();
    }));
};
