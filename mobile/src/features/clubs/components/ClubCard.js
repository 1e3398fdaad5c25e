import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, ListCard, StatusPill } from '../../../components';
import { countOf } from '../../../utils/words';
import { describeClub } from '../membership';
import { MembershipPill } from './MembershipPill';

/** Opens the club. `children` go below, where they can be buttons of their own. */
export const ClubCard = ({ club, children }) => {
  const navigation = useNavigation();
  return (
    <Card>
      <ListCard
        icon="account-group"
        title={club.name}
        subtitle={describeClub(club)}
        onPress={() => navigation.navigate('Club', { clubId: club.id })}
        style={styles.bare}
      >
        <MembershipPill membership={club.membership} />
        {club.requestCount > 0 && (
          <StatusPill
            label={countOf(club.requestCount, 'join request')}
            icon="account-clock-outline"
            tone="warning"
          />
        )}
      </ListCard>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ bare: { padding: 0, borderWidth: 0 } });
