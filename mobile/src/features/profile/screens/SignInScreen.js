import { signInSchema, signUpSchema } from '@pigeon-race/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  FormScreen,
  Icon,
  Notice,
  SegmentTabs,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useSchemaForm,
} from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import { ClockArrivalCards } from '../../arrivals/components/ClockArrivalCards';
import { me, selectIsExpired, signIn, signUp } from '../../accounts/accountsSlice';
import { useUnreadSession } from '../../accounts/useUnreadSession';

const MODES = {
  signIn: {
    label: 'Sign in',
    action: 'Sign in',
    schema: signInSchema,
    save: signIn,
    autoComplete: 'current-password',
    hint: "Forgotten it? Whoever runs your club's server can reset it.",
  },
  signUp: {
    label: 'New here',
    action: 'Create account',
    schema: signUpSchema,
    save: signUp,
    autoComplete: 'new-password',
    hint: 'At least 8 characters.',
  },
};

const TABS = Object.entries(MODES).map(([value, { label }]) => ({ value, label }));

export const SignInScreen = () => {
  useUnreadSession();
  const expired = useSelector(selectIsExpired);
  const lastUser = useSelector((state) => (expired ? me.select(state) : undefined));
  const [modeName, setModeName] = useState('signIn');
  const { action, schema, save, autoComplete, hint } = MODES[modeName];
  const form = useSchemaForm({
    schema,
    save,
    defaultValues: { login: lastUser?.email ?? lastUser?.phone ?? '', password: '' },
  });

  return (
    <FormScreen title={null}>
      <Stack gap="sm" style={styles.hero}>
        <Stack style={styles.mark}>
          <Icon name="bird" size={48} tone="onAccent" />
        </Stack>
        <Text variant="display" role="heading" centered>
          Pigeon{' '}
          <Text variant="display" tone="accent">
            Race
          </Text>
        </Text>
        <Text tone="muted" centered>
          Clock your birds, with or without signal.
        </Text>
      </Stack>
      {expired && <Notice tone="info" message="Sign in again. Arrivals on this phone are kept." />}
      {expired && <ClockArrivalCards />}
      <SegmentTabs tabs={TABS} value={modeName} onChange={setModeName} />
      <TextField
        form={form}
        name="login"
        label="Phone number or e-mail"
        icon="account-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="password"
        label="Password"
        icon="lock-outline"
        secret
        hint={hint}
        autoComplete={autoComplete}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title={action} />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: space.lg },
  mark: { padding: space.md, borderRadius: radius.dialog, backgroundColor: colors.accent },
});
