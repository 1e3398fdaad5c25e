import { EmptyState, Screen } from '../../../components';

export const MissingBird = ({ loft }) => (
  <Screen title="Bird" resource={loft}>
    {() => <EmptyState icon="bird" title="This bird is not in your loft" />}
  </Screen>
);
