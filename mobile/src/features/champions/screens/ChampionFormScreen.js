import { EmptyState, Screen } from '../../../components';
import { useResource } from '../../../store/useResource';
import { clubChampions } from '../championsSlice';
import { ChampionForm } from '../components/ChampionForm';

export const ChampionFormScreen = ({ route }) => {
  const { clubId, championId } = route.params;
  const champions = useResource(clubChampions, clubId, { enabled: Boolean(championId) });
  const champion = champions.data?.items.find(({ id }) => id === championId);
  return championId && !champion ? (
    <Screen title="Edit champion" resource={champions}>
      {() => <EmptyState icon="trophy-broken" title="This entry has been deleted" />}
    </Screen>
  ) : (
    <ChampionForm clubId={clubId} champion={champion} />
  );
};
