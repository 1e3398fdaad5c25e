import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const Card = ({ onPress, highlighted, style, ...props }) => {
  const look = [styles.card, highlighted && styles.highlighted, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
};

/** A card of one line or two. `children` go under them, and `trailing` to their right. */
export const ListCard = ({
  icon,
  iconTone = 'accent',
  title,
  subtitle,
  trailing,
  children,
  ...props
}) => (
  <Card {...props}>
    <Row>
      {icon && <Icon name={icon} size={26} tone={iconTone} />}
      <Stack gap="xs" grow>
        <Text variant="heading">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing ?? (props.onPress && <Icon name="chevron-right" />)}
    </Row>
  </Card>
);

export const CheckCard = ({ checked, ...props }) => (
  <ListCard
    role="checkbox"
    aria-checked={checked}
    highlighted={checked}
    icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    iconTone={checked ? 'accent' : 'muted'}
    trailing={false}
    {...props}
  />
);

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
