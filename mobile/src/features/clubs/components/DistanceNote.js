import { Text } from '../../../components';

export const DistanceNote = (text) => (
  <Text variant="small" tone="muted" {...text}>
    Every member of a club sees the distance that your birds fly. From two or three races, they can
    work out where your loft is to within a few metres.
  </Text>
);
