import { useState } from 'react';
import { Button } from '../../../components';
import { countOf } from '../../../utils/words';

const FEW = 4;

/** Draws the first few `items` with `children`, and the rest when asked or with `all`. */
export const FirstFew = ({ items, noun, all, children }) => {
  const [asked, setAsked] = useState(false);
  if (all || asked || items.length <= FEW) return items.map(children);
  return (
    <>
      {items.slice(0, FEW).map(children)}
      <Button
        kind="plain"
        title={`Show ${countOf(items.length - FEW, `more ${noun}`)}`}
        onPress={() => setAsked(true)}
      />
    </>
  );
};
