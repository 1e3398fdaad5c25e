import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, CheckCard, Mark, Row, Text } from '../../../components';
import { space } from '../../../theme/theme';
import { formatDayAndTime } from '../../../utils/times';

export const BirdRow = memo(({ bird, disabled, onTick, onUntick, onSeal }) => (
  <Row gap="xs">
    <CheckCard
      label={bird.ring}
      title={bird.ring}
      subtitle={[bird.colour, ...bird.categories.map(({ name }) => name)].join(' · ')}
      checked={bird.basketed}
      disabled={disabled}
      onPress={() => (bird.basketed ? onUntick(bird) : onTick(bird))}
      style={styles.card}
    >
      {bird.enteredAt && (
        <Text variant="caption" tone="muted">
          Entered {formatDayAndTime(bird.enteredAt)}
        </Text>
      )}
      {bird.sealed && <Mark icon="lock" tone="good" label="Sealed" />}
      {bird.ringEnteredTwice && (
        <Mark icon="content-duplicate" tone="warning" label="Another loft entered this ring" />
      )}
    </CheckCard>
    {bird.basketed && (
      <Button
        kind="plain"
        title={bird.sealed ? 'Reseal' : 'Seal'}
        label={`${bird.sealed ? 'Reseal' : 'Seal'} ${bird.ring}`}
        disabled={disabled}
        onPress={() => onSeal(bird)}
      />
    )}
  </Row>
));

const styles = StyleSheet.create({ card: { flex: 1, padding: space.md } });
