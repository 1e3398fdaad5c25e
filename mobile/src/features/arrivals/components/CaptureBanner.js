import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';
import { capitalise } from '../../../utils/words';
import { timeOf } from '../engine/capture';

const Banner = ({ icon, title, detail, fill }) => {
  const tone = fill ? 'onAccent' : 'text';
  return (
    <Row role="alert" style={[styles.banner, fill && { backgroundColor: colors[fill] }]}>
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
          <Text variant="label" tone={tone} numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Stack>
    </Row>
  );
};

/** What the next press will clock, or else what the last one did. */
export const CaptureBanner = ({ picked, saved }) => {
  if (picked && picked.clockedAt !== null) {
    const detail = `Clocked at ${formatClockTime(picked.clockedAt)}. A second arrival is flagged.`;
    return <Banner icon="alert-outline" fill="warning" title={picked.ring} detail={detail} />;
  }
  if (picked) {
    const categories = picked.entries.map(({ categoryName }) => categoryName).join(', ');
    const detail = `${capitalise(picked.colour)} · ${categories}`;
    return <Banner icon="bird" title={picked.ring} detail={detail} />;
  }
  if (saved) {
    const title = `Saved ${formatClockTime(timeOf(saved))}`;
    return <Banner icon="check-circle" fill="good" title={title} detail={saved.ring} />;
  }
  return <Banner icon="gesture-tap" title="Pick the bird that is home" />;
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
  words: { flexShrink: 1 },
});
