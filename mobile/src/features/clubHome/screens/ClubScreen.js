import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenFrame, TabBar } from '../../../components';
import { ChampionsTab } from '../../champions/screens/ChampionsTab';
import { ChatTab } from '../../chat/screens/ChatTab';
import { useNotificationOffer } from '../../notices/useNotificationOffer';
import { RacesTab } from '../../races/screens/RacesTab';
import { LeaderboardTab } from '../../results/screens/LeaderboardTab';
import { ClubDetails } from '../../clubs/components/ClubDetails';
import { describeClub, isAdminOf, isMemberOf } from '../../clubs/membership';
import { useClub } from '../../clubs/useClub';
import { MembersTab } from '../../clubs/screens/MembersTab';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Races', icon: 'flag-checkered', Tab: RacesTab },
  { name: 'Leaderboard', icon: 'podium', Tab: LeaderboardTab },
  { name: 'Champions', icon: 'trophy', Tab: ChampionsTab },
  { name: 'Chat', icon: 'chat', Tab: ChatTab },
  { name: 'Members', icon: 'account-group', Tab: MembersTab, isFor: isAdminOf },
];

export const ClubScreen = ({ navigation, route }) => {
  const { clubId } = route.params;
  const resource = useClub(clubId);
  const club = resource.data;
  useNotificationOffer(Boolean(club?.membership));
  if (!club || !isMemberOf(club)) return <ClubDetails resource={resource} />;

  const about = {
    icon: 'information-outline',
    label: 'About this club',
    onPress: () => navigation.navigate('ClubAbout', { clubId }),
  };
  return (
    <Tabs.Navigator
      key={clubId}
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} badges={{ Members: club.requestCount }} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenFrame title={club.name} subtitle={describeClub(club)} action={about}>
          {children}
        </ScreenFrame>
      )}
    >
      {TABS.filter(({ isFor = isMemberOf }) => isFor(club)).map(({ name, icon, Tab }) => (
        <Tabs.Screen key={name} name={name} options={{ icon }}>
          {() => <Tab club={club} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
