import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack, Text } from '../../../components';
import { useResource } from '../../../store/useResource';
import { colors, radius } from '../../../theme/theme';
import { myLoftHealth } from '../birdsSlice';

const TERMS = {
  pedigree: 'birds have both parents recorded',
  approval: 'recent arrivals approved',
  racing: 'birds raced in 90 days',
};

const Term = ({ words, term: { count, of, points, weight } }) => (
  <Stack gap="xs">
    <Row>
      <Stack grow>
        <Text variant="small" tone="muted">{`${count} of ${of} ${words}`}</Text>
      </Stack>
      <Text variant="label">{`${Number(points.toFixed(1))} / ${weight}`}</Text>
    </Row>
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${(100 * points) / weight}%` }]} />
    </View>
  </Stack>
);

export const LoftHealthCard = () => {
  const { data } = useResource(myLoftHealth);
  if (!data) return null;
  return (
    <Card>
      <Row spread wrap>
        <Text variant="heading">Loft health</Text>
        <Text variant="title" tone="accent">
          {data.score}
          <Text tone="muted"> / 100</Text>
        </Text>
      </Row>
      {Object.entries(TERMS).map(([name, words]) => (
        <Term key={name} words={words} term={data.terms[name]} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
});
