import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';
import { capitalise } from '../../../utils/words';
import { isUnnamed, timeOf } from '../engine/capture';
import { secondAttemptCheck } from '../foresight';

const Banner = ({ icon, title, detail, fill, children }) => {
  const tone = fill ? 'onAccent' : 'text';
  return (
    <Row
      role="alert"
      pointerEvents={children ? 'auto' : 'none'}
      style={[styles.banner, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={28} tone={fill ? tone : 'accent'} />
      <Stack gap="none" style={styles.words}>
        <Text
          variant={fill === 'good' ? 'title' : 'heading'}
          tone={tone}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="label" tone={tone} numberOfLines={3}>
            {detail}
          </Text>
        )}
      </Stack>
      {children}
    </Row>
  );
};

const warningOf = (bird) =>
  bird.shotAt === null
    ? secondAttemptCheck(bird)?.advice
    : `The ${formatClockTime(bird.shotAt)} shot is kept. A new one has a later time, and you choose between them.`;

/** What the next press will clock, or else what the last one did. */
export const CaptureBanner = ({ picked, saved, onWrongBird }) => {
  const warning = picked && warningOf(picked);
  if (warning) {
    return <Banner icon="alert-outline" fill="warning" title={picked.ring} detail={warning} />;
  }
  if (picked) {
    const categories = picked.entries.map(({ categoryName }) => categoryName).join(', ');
    const detail = `${capitalise(picked.colour)} · ${categories}`;
    return <Banner icon="bird" title={picked.ring} detail={detail} />;
  }
  if (saved) {
    const title = `Saved ${formatClockTime(timeOf(saved))}`;
    const detail = saved.ring ?? 'Name it afterwards';
    return (
      <Banner icon="check-circle" fill="good" title={title} detail={detail}>
        {!isUnnamed(saved) && onWrongBird && (
          <Touchable onPress={() => onWrongBird(saved)} style={styles.action}>
            <Text variant="label" tone="onAccent" centered maxFontSizeMultiplier={1.3}>
              Wrong bird?
            </Text>
          </Touchable>
        )}
      </Banner>
    );
  }
  return <Banner icon="camera-outline" title="Shoot, or pick a bird" />;
};

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs + 2,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  action: {
    justifyContent: 'center',
    maxWidth: 84,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.onAccent,
  },
  words: { flexShrink: 1 },
});
