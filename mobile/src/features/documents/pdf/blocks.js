// A block is `{ height, draw(top) }`: a part of a page that is never split.

export const gap = (height) => ({ height, draw: () => {} });

export const stacked = (...blocks) => ({
  height: blocks.reduce((total, { height }) => total + height, 0),
  draw: (top) =>
    blocks.reduce((y, block) => {
      block.draw(y);
      return y + block.height;
    }, top),
});

export const sideBySide = (...blocks) => ({
  height: Math.max(...blocks.map(({ height }) => height)),
  draw: (top) => blocks.forEach((block) => block.draw(top)),
});

/** `paint(top, height)` is called first, so that it lies behind the block. */
export const backed = (block, paint) => ({
  height: block.height,
  draw: (top) => {
    paint(top, block.height);
    block.draw(top);
  },
});

/**
 * Shares sections, each `{ heading, continued, rows }`, out into pages of `height`. A heading is
 * never left without a row, and `continued` stands above the rows that go on to another page.
 */
export const paginate = (sections, height) => {
  const pages = [[]];
  let used = 0;
  const add = (block) => {
    pages[pages.length - 1].push(block);
    used += block.height;
  };
  for (const { heading = gap(0), continued = gap(0), rows } of sections) {
    rows.forEach((row, index) => {
      const block = index === 0 ? stacked(heading, row) : row;
      if (used > 0 && used + block.height > height) {
        pages.push([]);
        used = 0;
        if (index > 0) add(continued);
      }
      add(block);
    });
  }
  return pages.map((blocks) => stacked(...blocks));
};
