import { Text } from '../../../components';
import { LongFormEnd } from '../../races/components/LongFormEnd';
import { PreviewDialog } from './PreviewDialog';
import { ReasonField } from './ReasonField';

/** How each form from `useCorrectionForm` ends. */
export const CorrectionEnd = ({ form, title }) => (
  <>
    <ReasonField form={form} />
    <LongFormEnd form={form} title={title} />
    <Text variant="small" tone="muted" centered>
      If leading places would change, you see them first.
    </Text>
    {form.changes && (
      <PreviewDialog changes={form.changes} onSave={form.submit} onClose={form.dismissChanges} />
    )}
  </>
);
