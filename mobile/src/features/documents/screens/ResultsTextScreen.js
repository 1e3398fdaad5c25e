import { Card, Text } from '../../../components';
import { DocumentFrame } from '../components/DocumentFrame';
import { makeText } from '../makeDocuments';
import { useDocument } from '../useDocument';

export const ResultsTextScreen = ({ route }) => (
  <DocumentFrame title="Results as text" {...useDocument(makeText, route.params.raceId)}>
    {({ text }) => (
      <Card>
        <Text variant="small" selectable>
          {text}
        </Text>
      </Card>
    )}
  </DocumentFrame>
);
