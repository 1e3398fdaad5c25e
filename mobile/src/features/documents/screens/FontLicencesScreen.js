import { Card, Screen, Text } from '../../../components';
import LICENCES from '../fontLicences.json';

export const FontLicencesScreen = () => (
  <Screen title="Font licences">
    {LICENCES.map(({ name, notices, paragraphs }) => (
      <Card key={name}>
        <Text variant="heading" role="heading">
          {name}
        </Text>
        <Text>{notices.join('\n\n')}</Text>
        <Text variant="small" tone="muted">
          {paragraphs.join('\n\n')}
        </Text>
      </Card>
    ))}
  </Screen>
);
