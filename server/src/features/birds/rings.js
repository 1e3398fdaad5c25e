import { ringSearchKey } from '#rules';
import { conflict } from '../../http/errors.js';
import * as birds from './queries.js';

const isOneRing = (a, b) => ringSearchKey(a) === ringSearchKey(b);

/** `before` is the bird being edited. One that is already stored beside its twin may stay so. */
export const checkRingIsFree = async (trx, ownerId, ring, before) => {
  const staysTwin = before && isOneRing(ring, before.ring);
  const holder = (await birds.birdsWithRingIn(trx, ownerId, 'ring', ring)).find(
    (bird) => bird.id !== before?.id && (bird.ring === ring || !staysTwin),
  );
  if (holder) throw conflict(`${holder.ring} is already in your loft.`, 'ring');
};

/** Gives a bird's young its corrected ring. Call it before the bird itself is changed. */
export const keepYoung = async (trx, ownerId, parent, ring) => {
  const hasTwin = (await birds.birdsWithRingIn(trx, ownerId, 'ring', parent.ring)).length > 1;
  for (const [column, otherColumn] of [
    ['sireRing', 'damRing'],
    ['damRing', 'sireRing'],
  ]) {
    const young = (await birds.birdsWithRingIn(trx, ownerId, column, parent.ring)).filter(
      (bird) => !hasTwin || bird[column] === parent.ring,
    );
    const clash = young.find((bird) => isOneRing(bird[otherColumn] ?? '', ring));
    if (clash) throw conflict(`${ring} is the other parent of ${clash.ring}.`, 'ring');
    if (young.length > 0)
      await birds.setParentRing(
        trx,
        young.map(({ id }) => id),
        column,
        ring,
      );
  }
};
