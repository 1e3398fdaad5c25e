import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../services/Glyph';
import { hasTileMap, TileMap } from '../services/TileMap';
import { colors, radius } from '../theme/theme';
import { Row, Stack } from './Layout';
import { PinDiagram } from './PinDiagram';
import { Text } from './Text';

/**
 * Pins ({ id, lat, lng, label, color }) on a map, or on a scaled diagram where there are no tiles.
 * The diagram draws `radiusM` around the first pin. Only a map can be picked on.
 */
export const PinMap = ({ pins, radiusM, onPick, height = 160, diagramOnly }) => {
  const [failed, setFailed] = useState(false);
  const tiles = hasTileMap && !failed && !diagramOnly;
  if (!tiles && pins.length === 0) return null;

  return (
    <Stack gap="sm">
      <View style={[styles.map, { height: tiles && onPick ? 240 : height }]}>
        {tiles ? (
          <TileMap pins={pins} onPick={onPick} onFail={() => setFailed(true)} style={styles.fill} />
        ) : (
          <PinDiagram pins={pins} radiusM={radiusM} />
        )}
      </View>
      <Row wrap>
        {pins.map(({ id, label, color }, index) => (
          <Row key={id} gap="xs">
            <Glyph name={index === 0 ? 'circle-outline' : 'circle'} size={16} color={color} />
            <Text variant="small" tone="muted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.raised },
  fill: { flex: 1 },
});
