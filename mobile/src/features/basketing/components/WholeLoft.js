import { useSelector } from 'react-redux';
import { ConfirmButton, Notice } from '../../../components';
import { countOf } from '../../../utils/words';
import { selectSession } from '../../accounts/accountsSlice';
import { settledAs } from '../../races/settled';
import { basketLoft } from '../basketingSlice';
import { MovedPin } from './MovedPin';
import { StageNotice } from './StageNotice';

const OWN_LOFT =
  'This is your loft. Ask another admin to basket it, or its birds are flagged "own basketing".';

/** What concerns the loft as a whole. `loft` is any of its birds, and `left` how many lack a tick. */
export const WholeLoft = ({ race, loft, left }) => {
  const own = useSelector(selectSession).userId === loft.userId;
  const locked = Boolean(settledAs(race));
  const open = !locked && left > 0;
  return (
    <>
      <StageNotice race={race} />
      <Notice tone="warning" message={open && own && OWN_LOFT} />
      {loft.movedM !== null && <MovedPin raceId={race.id} loft={loft} locked={locked} />}
      {open && (
        <ConfirmButton
          kind="secondary"
          icon="checkbox-multiple-marked-outline"
          title="Tick the whole loft"
          command={basketLoft}
          argument={{ raceId: race.id, userId: loft.userId }}
          question={{
            kind: 'primary',
            title: `Basket ${countOf(left, 'bird')} of ${loft.ownerName}?`,
            message: 'You can add their seals afterwards.',
            confirmTitle: 'Basket them',
          }}
        />
      )}
    </>
  );
};
