import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { size, space } from '../theme/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** `action` is an IconButton's props. A tab's screen passes `back={false}`. */
export const Header = ({ title, subtitle, action, back = true }) => {
  const navigation = useNavigation();
  const canGoBack = back && navigation.canGoBack();
  return (
    <Row gap="xs" style={[styles.header, canGoBack && styles.withBack]}>
      {canGoBack && (
        <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      )}
      <Stack gap="none" grow>
        <Text
          variant={back ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          style={back && styles.title}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {action && <IconButton tone="accent" {...action} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: size.control + space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  withBack: { paddingLeft: space.xs },
  title: { fontSize: 20 },
});
