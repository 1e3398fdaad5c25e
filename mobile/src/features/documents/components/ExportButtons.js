import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components';

const TEXT = { screen: 'ResultsText', title: 'Share as text', icon: 'share-variant' };

const FILES = [
  { screen: 'ResultsPdf', title: 'Export PDF', icon: 'file-pdf-box' },
  { screen: 'ResultsCsv', title: 'Export CSV', icon: 'file-table-outline' },
  { screen: 'Certificates', title: 'Certificates', icon: 'certificate-outline' },
];

const offeredFor = ({ myRole, status }) => {
  if (status === 'cancelled' || status === 'draft') return [];
  return myRole === 'admin' && status === 'closed' ? [...FILES, TEXT] : [TEXT];
};

export const ExportButtons = memo(({ race }) => {
  const navigation = useNavigation();
  const offered = offeredFor(race);
  return (
    offered.length > 0 && (
      <Row wrap gap="sm">
        {offered.map(({ screen, ...button }) => (
          <Button
            key={screen}
            {...button}
            kind="secondary"
            grow
            style={styles.button}
            onPress={() => navigation.navigate(screen, { raceId: race.id })}
          />
        ))}
      </Row>
    )
  );
});

const styles = StyleSheet.create({ button: { minWidth: '45%' } });
