import { plural, t } from '@lingui/core/macro';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { createSelector } from 'reselect';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { calculateReserveSummary } from '../../domain/reserve/reserve';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';
import { formatPercent } from '../../i18n/numbers';
import {
  selectActiveItems,
  selectHousehold,
} from '../../store/selectors/records';

const selectLongTermSummary = createSelector(
  [selectActiveItems, selectHousehold],
  (items, household) => ({
    itemCount: items.filter(item => item.isLongTerm).length,
    progress: calculateReserveSummary(items, household, 'longTerm').progress,
  }),
);

/** Renders nothing without a long-term item. */
export function LongTermCard() {
  const navigation = useAppNavigation();
  const { itemCount, progress } = useFocusedSelector(selectLongTermSummary);
  if (itemCount === 0) return null;
  const caption = plural(itemCount, { one: `# food`, other: `# foods` });
  const value = progress === null ? t`No goal` : formatPercent(progress);
  return (
    <RowGroup>
      <ListRow
        aria-label={joinLabels([t`Long-term storage`, caption, value])}
        title={t`Long-term storage`}
        caption={caption}
        value={value}
        valueColor={progress === null ? 'textSecondary' : 'primary'}
        leading={<IconTile icon={Warehouse} tone="primary" />}
        onPress={() => navigation.navigate('Tabs', { screen: 'Food' })}
      >
        {progress !== null && (
          <ProgressBar progress={progress} animationKey="longTerm" />
        )}
      </ListRow>
    </RowGroup>
  );
}
