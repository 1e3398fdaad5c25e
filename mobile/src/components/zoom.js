export const MOST_ZOOM = 8;

export const UNZOOMED = { scale: 1, x: 0, y: 0 };

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** The picture always fills its frame, so it cannot be dragged out of sight. */
export const panned = ({ scale, x, y }, by, { width, height }) => {
  const within = (offset, length) =>
    clamp(offset, (-length * (scale - 1)) / 2, (length * (scale - 1)) / 2);
  return { scale, x: within(x + by.x, width), y: within(y + by.y, height) };
};

/** What lies under `focus`, measured from the frame's middle, stays under it. */
export const zoomed = (view, factor, frame, focus = { x: 0, y: 0 }) => {
  const scale = clamp(view.scale * factor, 1, MOST_ZOOM);
  const growth = scale / view.scale - 1;
  const by = { x: (view.x - focus.x) * growth, y: (view.y - focus.y) * growth };
  return panned({ ...view, scale }, by, frame);
};
