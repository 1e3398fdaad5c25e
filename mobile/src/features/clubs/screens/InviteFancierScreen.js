import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FormScreen, SegmentTabs, Stack } from '../../../components';
import { space } from '../../../theme/theme';
import { AsAdmin } from '../components/AsAdmin';
import { ContactList } from '../components/ContactList';
import { InviteDialog } from '../components/InviteDialog';
import { NumberForm } from '../components/NumberForm';
import { useContacts } from '../useContacts';

const WAYS = [
  { value: 'contacts', label: 'From contacts' },
  { value: 'number', label: 'Type a number' },
];

const InviteFancier = ({ club }) => {
  const [way, setWay] = useState('contacts');
  const [invite, setInvite] = useState(null);
  const contacts = useContacts();
  const denied = contacts.data === null;

  const frame = {
    title: 'Invite a fancier',
    subtitle: club.name,
    toolbar: !denied && (
      <Stack style={styles.ways}>
        <SegmentTabs tabs={WAYS} value={way} onChange={setWay} />
      </Stack>
    ),
  };
  return (
    <>
      {denied || way === 'number' ? (
        <FormScreen {...frame}>
          <NumberForm clubId={club.id} contactsDenied={denied} onInvited={setInvite} />
        </FormScreen>
      ) : (
        <ContactList {...frame} clubId={club.id} contacts={contacts} onInvited={setInvite} />
      )}
      {invite && (
        <InviteDialog clubName={club.name} invite={invite} onClose={() => setInvite(null)} />
      )}
    </>
  );
};

export const InviteFancierScreen = ({ route }) => (
  <AsAdmin clubId={route.params.clubId} Body={InviteFancier} />
);

const styles = StyleSheet.create({ ways: { paddingBottom: space.md } });
