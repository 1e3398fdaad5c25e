import { PdfFrame } from '../components/PdfFrame';
import { makeResults } from '../makeDocuments';
import { useDocument } from '../useDocument';

export const ResultsPdfScreen = ({ route }) => (
  <PdfFrame title="Results PDF" {...useDocument(makeResults, route.params.raceId)} />
);
