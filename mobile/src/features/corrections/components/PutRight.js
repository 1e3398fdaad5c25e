import { field, reasonSchema } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog, ListCard, SectionTitle, SubmitButton, useSchemaForm } from '../../../components';
import { remediesFor } from '../remedies';
import { ReasonField } from './ReasonField';

const Question = ({ raceId, remedy: { command, question, undo }, onClose }) => {
  const { title, message, confirmTitle, kind, withoutReason } = question;
  const form = useSchemaForm({
    schema: withoutReason ? field.shape({}) : reasonSchema,
    defaultValues: { reason: '' },
    save: ({ reason }) => command({ raceId, reason, undo }),
    onSaved: onClose,
  });
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      {!withoutReason && <ReasonField form={form} />}
      <SubmitButton form={form} kind={kind} title={confirmTitle} />
    </Dialog>
  );
};

export const PutRight = ({ race }) => {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(null);
  const open = (remedy) =>
    remedy.to ? navigation.navigate(remedy.to, { raceId: race.id }) : setAsking(remedy);

  return (
    <>
      <SectionTitle title="Put something right" />
      {remediesFor(race).map((remedy) => (
        <ListCard
          key={remedy.title}
          icon={remedy.icon}
          title={remedy.title}
          subtitle={remedy.when}
          onPress={() => open(remedy)}
        />
      ))}
      {asking && <Question raceId={race.id} remedy={asking} onClose={() => setAsking(null)} />}
    </>
  );
};
