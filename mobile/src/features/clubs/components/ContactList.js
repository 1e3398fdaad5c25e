import { memo, useDeferredValue, useMemo, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListCard, ListScreen, Notice, SearchInput } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { colors } from '../../../theme/theme';
import { createInvite } from '../inviteCommands';

const squeezed = (text) => text.toLowerCase().replace(/[\s().-]/g, '');

const matching = (contacts, search) =>
  contacts.filter(({ name, phone }) => squeezed(`${name}\0${phone}`).includes(squeezed(search)));

const ContactCard = memo(function ContactCard({ clubId, contact: { name, phone }, onInvited }) {
  const { run, busy, error } = useCommand(createInvite);
  const invite = async () => {
    const { value } = await run({ clubId, phone });
    if (value) onInvited({ ...value, name });
  };
  return (
    <ListCard
      title={name}
      subtitle={phone}
      disabled={busy}
      trailing={busy ? <ActivityIndicator aria-label="Working" color={colors.accent} /> : undefined}
      onPress={invite}
    >
      <Notice message={error?.message} />
    </ListCard>
  );
});

export const ContactList = ({ clubId, contacts, onInvited, ...frame }) => {
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const { data } = contacts;
  const found = useMemo(() => data && matching(data, search), [data, search]);
  return (
    <ListScreen
      {...frame}
      resource={contacts}
      items={found}
      top={<SearchInput label="Search contacts" value={typed} onChangeText={setTyped} />}
      renderItem={(contact) => (
        <ContactCard clubId={clubId} contact={contact} onInvited={onInvited} />
      )}
      empty={{
        icon: 'account-search-outline',
        title: search ? 'No contact matches' : 'No contacts with a number',
        message: 'You can type the number instead.',
      }}
    />
  );
};
