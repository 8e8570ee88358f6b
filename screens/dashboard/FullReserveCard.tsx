import { t } from '@lingui/core/macro';
import { Card } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { selectCompletion } from '../../store/selectors/calories';
import { selectReserveSummary } from '../../store/selectors/records';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';

/** Renders nothing until every food is at its goal and the food would feed the household for its target. */
export function FullReserveCard() {
  const { progress } = useFocusedSelector(selectReserveSummary);
  const completion = useFocusedSelector(selectCompletion);
  if ((progress ?? 1) < 1 || completion !== 'complete') return null;
  return (
    <Card padded={false} className="px-4">
      <EmptyView
        illustration={<JarShelf width={190} />}
        title={t`Your shelves are full`}
        text={t`Keep swapping old for new as you shop, and it all stays fresh.`}
      />
    </Card>
  );
}
