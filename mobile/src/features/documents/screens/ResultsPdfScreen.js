import { DocumentFrame } from '../components/DocumentFrame';
import { makeResults } from '../makeDocuments';
import { useDocument } from '../useDocument';

export const ResultsPdfScreen = ({ route }) => (
  <DocumentFrame title="Results PDF" {...useDocument(makeResults, route.params.raceId)} />
);
