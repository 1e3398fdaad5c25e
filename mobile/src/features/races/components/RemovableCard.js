import { Card, IconButton, Row, Text } from '../../../components';

/** One of a form's repeated parts. Without `onRemove` it has to stay. */
export const RemovableCard = ({ title, onRemove, children }) => (
  <Card>
    <Row spread>
      <Text variant="heading" role="heading" aria-level={3}>
        {title}
      </Text>
      {onRemove && (
        <IconButton
          icon="delete-outline"
          tone="bad"
          label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
        />
      )}
    </Row>
    {children}
  </Card>
);
