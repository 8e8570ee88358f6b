import { t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';

type EmptyCountProps = { query: string; onClearQuery: () => void };

/** Shown for a search with no match, or for a location with no stock. */
export function EmptyCount({ query, onClearQuery }: EmptyCountProps) {
  if (query.trim() === '') {
    return (
      <EmptyView
        illustration={null}
        title={t`Nothing is kept here yet`}
        text={t`Find an item above, then enter how much of it is here. Stock with no location moves here first.`}
      />
    );
  }
  return (
    <EmptyView
      illustration={null}
      title={t`Nothing by that name`}
      text={t`Try a shorter word. Your counts so far are kept.`}
    >
      <Button
        label={t`Show everything`}
        variant="secondary"
        onPress={onClearQuery}
      />
    </EmptyView>
  );
}
