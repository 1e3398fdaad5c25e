import { useNavigation } from '@react-navigation/native';
import { formatMetres } from '@pigeon-race/rules';
import { memo } from 'react';
import { ListCard, Mark, Stack, Text } from '../../../components';
import { countOf } from '../../../utils/words';
import { tallyText } from '../basketingText';
import { MovedPin } from './MovedPin';

export const LoftCard = memo(({ raceId, loft, locked }) => {
  const navigation = useNavigation();
  const done = loft.basketed === loft.birds;
  return (
    <Stack gap="xs">
      <ListCard
        icon={done ? 'check-circle' : 'basket-outline'}
        iconTone={done ? 'good' : 'accent'}
        title={loft.ownerName}
        subtitle={`${loft.loftName} · ${formatMetres(loft.distanceM)}`}
        onPress={() => navigation.navigate('BasketingLoft', { raceId, userId: loft.userId })}
      >
        <Text variant="strong">{tallyText(loft)}</Text>
        {loft.ringsEnteredTwice > 0 && (
          <Mark
            icon="content-duplicate"
            tone="warning"
            label={`${countOf(loft.ringsEnteredTwice, 'ring')} also entered by another loft`}
          />
        )}
        {loft.outlying && (
          <Mark
            icon="map-marker-distance"
            tone="warning"
            label="Its distance is unlike the others"
          />
        )}
      </ListCard>
      {loft.movedM !== null && <MovedPin raceId={raceId} loft={loft} locked={locked} />}
    </Stack>
  );
});
