import { EmptyState, Screen } from '../../../components';

export const SpentInvite = ({ error, action }) => (
  <Screen title="Invite">
    <EmptyState
      icon="link-off"
      title="This link does not work"
      message={error.message}
      action={action}
    />
  </Screen>
);
