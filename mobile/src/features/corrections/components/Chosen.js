import { Button, ListCard } from '../../../components';

/** What a Chooser gave, with the way back to it. */
export const Chosen = ({ onChange, ...card }) => (
  <ListCard {...card} trailing={<Button kind="plain" title="Change" onPress={onChange} />} />
);
