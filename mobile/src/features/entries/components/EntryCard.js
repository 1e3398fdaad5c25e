import { formatMetres } from '@pigeon-race/rules';
import { memo } from 'react';
import { ConfirmButton, ListCard, StatusPill } from '../../../components';
import { withdrawEntry } from '../entriesSlice';

export const EntryCard = memo(function EntryCard({ entry, race }) {
  const { id, ring, categoryId, distanceM, basketed } = entry;
  // The entries can come a moment before the race that names a new category.
  const categoryName = race.categories.find((it) => it.id === categoryId)?.name ?? 'its category';
  return (
    <ListCard
      title={ring}
      subtitle={`${categoryName} · ${formatMetres(distanceM)}`}
      trailing={
        race.enrolmentOpen &&
        !basketed && (
          <ConfirmButton
            kind="plain"
            title="Withdraw"
            label={`Withdraw ${ring} from ${categoryName}`}
            command={withdrawEntry}
            argument={id}
            question={{
              title: `Withdraw ${ring}?`,
              message: `It gives up its place in ${categoryName}.`,
              confirmTitle: 'Yes, withdraw',
            }}
          />
        )
      }
    >
      {basketed && <StatusPill icon="basket-check" tone="good" label="Basketed" />}
    </ListCard>
  );
});
