import { HOUR } from '@pigeon-race/rules';
import moment from 'moment';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Row, Stack, Text } from '../../../components';
import { device } from '../../../services/device';
import { colors, radius, size, space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';
import { clockCheck, placeCheck } from '../checks';
import { foresee, reportingCheck } from '../foresight';
import { useLiveStamp } from '../usePhoneState';

const sinceLiberation = (ms) =>
  ms < 0
    ? 'Not liberated yet'
    : `${Math.floor(ms / HOUR)}:${moment.utc(ms).format('mm:ss')} since liberation`;

const Chip = ({ check: { tone, icon, title } }) => (
  <Row gap="xs" style={[styles.chip, tone === 'warning' && styles.warning]}>
    <Icon name={icon} size={18} tone={tone === 'warning' ? 'onAccent' : tone} />
    <Text variant="label" tone={tone === 'warning' ? 'onAccent' : 'text'} style={styles.words}>
      {title}
    </Text>
  </Row>
);

/** The running clock, and what the shutter would record now. It ticks apart from the tiles. */
export const CaptureHeader = memo(function CaptureHeader({ race, bird, torch, onTorch, onClose }) {
  const insets = useSafeAreaInsets();
  const { stamp, fix } = useLiveStamp();
  const checks = [
    placeCheck(fix, (bird ?? race.birds[0]).loft, race.liberation),
    clockCheck(stamp),
    reportingCheck(race),
    ...foresee({ race, bird, ntpTime: stamp.ntpTime, platform: device.platform }),
  ];
  return (
    <Stack gap="sm" pointerEvents="box-none">
      <Stack gap="none" style={[styles.bar, { paddingTop: insets.top + space.xs }]}>
        <Row gap="none">
          <IconButton icon="close" label="Close camera" onPress={onClose} />
          <Stack gap="none" grow>
            <Text variant="label" role="heading" centered numberOfLines={1}>
              {race.name}
            </Text>
            <Text variant="display" centered maxFontSizeMultiplier={1.3} style={styles.clock}>
              {formatClockTime(stamp.ntpTime)}
            </Text>
            <Text variant="small" centered style={styles.figures}>
              {sinceLiberation(stamp.ntpTime - race.startAt)}
            </Text>
          </Stack>
          {onTorch ? (
            <IconButton
              role="switch"
              aria-checked={torch}
              icon={torch ? 'flashlight' : 'flashlight-off'}
              tone={torch ? 'accent' : 'text'}
              label="Torch"
              onPress={onTorch}
            />
          ) : (
            <Stack style={styles.balance} />
          )}
        </Row>
      </Stack>
      <Row wrap gap="xs" style={styles.chips} pointerEvents="none">
        {checks.map((check, index) => (
          <Chip key={index} check={check} />
        ))}
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs, paddingBottom: space.sm, backgroundColor: colors.scrim },
  balance: { width: size.target },
  clock: { color: colors.accent, lineHeight: 42, fontVariant: ['tabular-nums'] },
  figures: { fontVariant: ['tabular-nums'] },
  chips: { justifyContent: 'center', paddingHorizontal: space.sm },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs + 2,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  warning: { backgroundColor: colors.warning },
  words: { flexShrink: 1 },
});
