const LEFT_TO_RIGHT = [2, 1, 3];

export const onPodium = (rows) => rows.filter(({ position }) => position <= LEFT_TO_RIGHT.length);

/** Each step is { position, rows }. A dead heat shares a step, and the step it skips is left out. */
export const podiumSteps = (rows) =>
  LEFT_TO_RIGHT.map((position) => ({
    position,
    rows: rows.filter((row) => row.position === position),
  })).filter((step) => step.rows.length > 0);
