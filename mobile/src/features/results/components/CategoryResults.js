import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { ListScreen } from '../../../components';
import { selectSession } from '../../accounts/accountsSlice';
import { ExportButtons } from '../../documents/components/ExportButtons';
import { onPodium } from '../podium';
import { useCategoryResults } from '../useCategoryResults';
import { Podium } from './Podium';
import { RaceNotes } from './RaceNotes';
import { ResultRow } from './ResultRow';
import { ResultsSummary } from './ResultsSummary';
import { WorkingDialog } from './WorkingDialog';

const NONE_YET = {
  icon: 'podium',
  title: 'No birds placed yet',
  message: 'A bird appears here once it is clocked and an admin approves it.',
};

const NONE = {
  icon: 'podium',
  title: 'No birds were placed',
  message: 'No arrival in this category was approved.',
};

const CALLED_OFF = {
  icon: 'cancel',
  title: 'This race was called off',
  message: 'It gives no places and no points.',
};

const emptyOf = (race, results) => {
  if (race?.status === 'cancelled') return CALLED_OFF;
  return race?.status === 'closed' && !results?.provisional ? NONE : NONE_YET;
};

// A new leader moves every row down. Keyed by line, the list keeps what it has measured.
const lineOf = (row, index) => String(index);

/** It stands before the race has loaded too, so that a picker in `top` stays open as it turns. */
export const CategoryResults = ({ raceResource, category, top, ...frame }) => {
  const race = raceResource.data;
  const navigation = useNavigation();
  const { userId } = useSelector(selectSession);
  const results = useCategoryResults(race, category);
  const [openId, setOpenId] = useState(null);
  const { data } = results;
  const opened = data?.items.find(({ id }) => id === openId);
  const review = () => navigation.navigate('Review', { raceId: race.id });

  // A review card is never kept on the phone, so with no signal an admin gets the working too.
  const cardsOf = race?.myRole === 'admin' && !results.error ? race.id : null;
  const open = useCallback(
    (arrivalId) =>
      cardsOf
        ? navigation.navigate('ReviewCard', { raceId: cardsOf, arrivalId })
        : setOpenId(arrivalId),
    [cardsOf, navigation],
  );

  const renderRow = useCallback(
    (row) => <ResultRow row={row} mine={row.userId === userId} onOpen={open} />,
    [userId, open],
  );

  const list = useRef(null);
  const shownId = useRef(null);
  useEffect(() => {
    // Scrolling forces a layout, which a list that is only now opening can do without.
    if (shownId.current) list.current.scrollToOffset({ offset: 0, animated: false });
    shownId.current = category?.id;
  }, [category?.id]);

  return (
    <>
      <ListScreen
        {...frame}
        resource={race ? results : raceResource}
        keyOf={lineOf}
        listProps={{ ref: list }}
        top={
          <>
            {top}
            {data && <ResultsSummary race={race} results={data} onReview={review} />}
            {data?.total > 0 && (
              <Podium rows={onPodium(data.items)} colour={category.colour} onOpen={open} />
            )}
            {race && <RaceNotes race={race} />}
            {race && <ExportButtons race={race} />}
          </>
        }
        renderItem={renderRow}
        empty={emptyOf(race, data)}
      />
      {opened && <WorkingDialog row={opened} onClose={() => setOpenId(null)} />}
    </>
  );
};
