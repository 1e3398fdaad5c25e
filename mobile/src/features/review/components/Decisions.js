import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { useSteady } from '../../../utils/useSteady';
import { useDesk } from '../desk';
import { approveArrival } from '../reviewSlice';
import { obstacleTo } from '../reviewText';

/**
 * The buttons wait until the card has stood still, so that no tap lands on one by chance, and for
 * as long as it is `unseen`.
 */
export const Decisions = ({ card, layoutKey, unseen }) => {
  const { onOpen, onOutcome, onUnseenFailure, locked } = useDesk();
  const steady = useSteady(`${layoutKey} ${unseen}`);
  const { run, busy, error } = useCommand(approveArrival);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);
  if (locked) return null;

  const open = !card.decision || card.needsConfirmation;
  const obstacle = open && obstacleTo(card);
  const disabled = !steady || unseen || busy;

  const approve = async () => {
    if (card.photoKey === null && !card.byHand) return onOpen('withoutPhoto', card);
    const outcome = await run({ card });
    if (outcome.error && !isShown.current) onUnseenFailure(card, outcome.error);
    return onOutcome(outcome);
  };

  return (
    <>
      <Notice tone="warning" message={obstacle} />
      <Notice message={error && !error.current && `Approval failed. ${error.message}`} />
      <Row gap="sm" wrap>
        <Button
          kind={card.decision ? 'secondary' : 'danger'}
          title={card.decision ? 'Reverse' : 'Reject'}
          grow
          disabled={disabled}
          onPress={() => onOpen(card.decision ? 'reverse' : 'reject', card)}
        />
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
