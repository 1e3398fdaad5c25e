import { ListCard, ListScreen, SearchInput, Text } from '../../../components';
import { useResource } from '../../../store/useResource';
import { useServerSearch } from '../../../utils/useServerSearch';

/**
 * A correction's first step: finding its loft, bird or arrival in a list that takes `search`.
 * `cardOf` gives an item's ListCard props, `offers` says whether it can be chosen, and `children`
 * go above the list.
 */
export const Chooser = ({
  list,
  argument,
  question,
  searchLabel,
  cardOf,
  offers = () => true,
  onChoose,
  children,
  ...screen
}) => {
  const { search, searchProps } = useServerSearch();
  const resource = useResource(list, { ...argument, search });
  return (
    <ListScreen
      resource={resource}
      items={resource.data?.items.filter(offers)}
      top={
        <>
          <Text variant="heading">{question}</Text>
          <SearchInput label={searchLabel} {...searchProps} />
          {children}
        </>
      }
      renderItem={(item) => <ListCard {...cardOf(item)} onPress={() => onChoose(item)} />}
      empty={{ icon: 'magnify', title: search ? 'Nothing matches' : 'Nothing to choose from' }}
      {...screen}
    />
  );
};
