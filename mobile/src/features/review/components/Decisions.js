import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Notice, Row } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { approveArrival } from '../reviewSlice';
import { obstacleTo } from '../reviewText';
import { useSteady } from '../../../utils/useSteady';

/** The buttons wait until the card has stood still, so that no tap lands on one by chance. */
export const Decisions = ({ card, layoutKey, onOpen, onOutcome }) => {
  const navigation = useNavigation();
  const steady = useSteady(layoutKey);
  const { run, busy, error } = useCommand(approveArrival);
  const { raceId, id: arrivalId, ring } = card;
  const open = !card.decision || card.needsConfirmation;
  const obstacle = open && obstacleTo(card);
  const disabled = !steady || busy;

  const approve = async () => {
    if (card.photoKey === null) return onOpen('withoutPhoto', card);
    return onOutcome(await run({ card }));
  };

  return (
    <>
      <Notice tone="warning" message={obstacle} />
      <Notice message={error && !error.current && `Approval failed. ${error.message}`} />
      <Row gap="sm" wrap>
        <IconButton
          icon="history"
          tone="muted"
          label={`Log of ${ring}`}
          onPress={() => navigation.navigate('RaceLog', { raceId, arrivalId, ring })}
        />
        {card.decision ? (
          <Button
            kind="secondary"
            title="Reverse"
            grow
            disabled={disabled}
            onPress={() => onOpen('reverse', card)}
          />
        ) : (
          <Button
            kind="danger"
            title="Reject"
            grow
            disabled={disabled}
            onPress={() => onOpen('reject', card)}
          />
        )}
        {open && !obstacle && (
          <Button
            icon="check"
            title={card.needsConfirmation ? 'Confirm' : 'Approve'}
            busy={busy}
            disabled={disabled}
            onPress={approve}
            style={styles.approve}
          />
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ approve: { flexGrow: 2, flexShrink: 1 } });
