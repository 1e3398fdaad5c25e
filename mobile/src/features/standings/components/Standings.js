import { MINUTE } from '@pigeon-race/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton, ListScreen, Notice, Row, Text } from '../../../components';
import { useResource } from '../../../store/useResource';
import { space } from '../../../theme/theme';
import { selectSession } from '../../accounts/accountsSlice';
import { thisYear, yearStandings } from '../standingsSlice';
import { StandingRow } from './StandingRow';

export const Standings = ({ clubId, toolbar }) => {
  const [year, setYear] = useState(thisYear);
  const { userId } = useSelector(selectSession);
  const standings = useResource(yearStandings, { clubId, year }, { pollMs: MINUTE });

  return (
    <ListScreen
      toolbar={toolbar}
      resource={standings}
      top={
        <>
          <Row spread style={styles.years}>
            <IconButton
              icon="chevron-left"
              label="Earlier year"
              onPress={() => setYear(year - 1)}
            />
            <Text variant="title">{year}</Text>
            <IconButton
              icon="chevron-right"
              label="Later year"
              disabled={year >= thisYear()}
              onPress={() => setYear(year + 1)}
            />
          </Row>
          {standings.data?.provisional && (
            <Notice
              tone="warning"
              message="Provisional: a race of this year is still waiting for an admin."
            />
          )}
        </>
      }
      keyOf={(row) => row.userId}
      renderItem={(row) => <StandingRow row={row} mine={row.userId === userId} />}
      empty={{
        icon: 'trophy-outline',
        title: `No points in ${year}`,
        message: "A fancier's points from every race of the year are added up here.",
      }}
    />
  );
};

const styles = StyleSheet.create({ years: { paddingTop: space.sm } });
