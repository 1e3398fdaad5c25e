import { Notice } from '../../../components';
import { DeskContext } from '../desk';
import { RejectDialog, ReverseDialog, WithoutPhotoDialog } from './DecisionDialogs';
import { PlaceDialog } from './Place';
import { Viewer } from './Viewer';

// These belong to the screen and hold the card as it was seen, so one stays open when another
// admin decides its card, and then tells of that decision.
const DIALOGS = {
  place: PlaceDialog,
  reject: RejectDialog,
  reverse: ReverseDialog,
  withoutPhoto: WithoutPhotoDialog,
};

export const SettledNotice = ({ desk: { settled } }) => (
  <Notice
    tone="info"
    icon="lock-outline"
    message={settled && `This race is ${settled}. Reopen it to decide anything.`}
  />
);

/** A screen of cards, with what `useReviewDesk` has open over it. */
export const Desk = ({ desk, onRunningOut, children }) => {
  const { shared, viewer, dialog, notice } = desk;
  const Shown = DIALOGS[dialog?.kind];
  const asking = dialog && (
    <Shown card={dialog.card} onOutcome={shared.onOutcome} onClose={desk.closeDialog} />
  );
  return (
    <DeskContext value={shared}>
      {children}
      {/* iOS shows a modal over another only when it is inside it. */}
      {viewer.card ? (
        <Viewer
          viewer={viewer}
          notice={notice}
          asking={Boolean(dialog)}
          onRunningOut={onRunningOut}
        >
          {asking}
        </Viewer>
      ) : (
        asking
      )}
    </DeskContext>
  );
};
