import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Card, IconButton, Row, Stack, StatusPill, Text } from '../../../components';
import { ChampionPhoto } from './ChampionPhoto';

export const ChampionCard = memo(function ChampionCard({ champion, editable }) {
  const navigation = useNavigation();
  const { id, clubId, fancierName, achievement, raceName } = champion;
  return (
    <Card>
      <ChampionPhoto champion={champion} />
      <Row>
        <Stack gap="xs" grow>
          <Text variant="heading" tone="accent">
            {fancierName}
          </Text>
          <Text>{achievement}</Text>
        </Stack>
        {editable && (
          <IconButton
            icon="pencil"
            label={`Edit ${fancierName}`}
            onPress={() => navigation.navigate('ChampionForm', { clubId, championId: id })}
          />
        )}
      </Row>
      {Boolean(raceName) && <StatusPill icon="flag-checkered" label={raceName} />}
    </Card>
  );
});
