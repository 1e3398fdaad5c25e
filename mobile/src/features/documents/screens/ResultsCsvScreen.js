import { EmptyState } from '../../../components';
import { countOf } from '../../../utils/words';
import { DocumentFrame } from '../components/DocumentFrame';
import { makeCsv } from '../makeDocuments';
import { useDocument } from '../useDocument';

export const ResultsCsvScreen = ({ route }) => (
  <DocumentFrame title="Results CSV" {...useDocument(makeCsv, route.params.raceId)}>
    {({ rows }) => (
      <EmptyState
        icon="file-table-outline"
        title={`${countOf(rows, 'position')}, ready to share`}
        message="The file opens in Excel, or in any other spreadsheet."
      />
    )}
  </DocumentFrame>
);
