/**
 * Gives each card a `layoutKey`, which changes when the card does, or when any card above it comes, goes
 * or changes. Versions only rise, so their sum is enough.
 */
export const withLayoutKeys = (cards) => {
  let versions = 0;
  return cards.map((card, index) => {
    versions += card.version;
    return { id: card.id, card, layoutKey: `${index} ${versions}` };
  });
};
