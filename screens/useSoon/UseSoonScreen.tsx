import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { createSection } from '../../domain/common/sections';
import type { RiskStatus } from '../../domain/stock/risk';
import type { EntrySummary } from '../../domain/emergency/emergencyBreakdown';
import type { ExpiringItem } from '../../domain/stock/expiringStock';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getLocale } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/selectors/records';
import { EntryRow } from '../common/emergency/EntryRow';
import { EntrySheet } from '../common/emergency/EntrySheet';
import { createHeading, type HeadingRow } from '../common/headingRow';
import { ExpiringItemRow } from './ExpiringItemRow';
import {
  selectExpiringEntries,
  selectExpiringItems,
} from '../../store/selectors/expiring';

type Row = { key: string } & (
  | HeadingRow
  | { type: 'item'; stock: ExpiringItem; status: RiskStatus }
  | { type: 'emergency'; summary: EntrySummary }
);

function createItemRows(items: readonly ExpiringItem[], status: RiskStatus) {
  return items
    .filter(({ risks }) => risks.some(risk => risk.status === status))
    .map((stock): Row => ({
      type: 'item',
      key: `${status}/${stock.item.id}`,
      stock,
      status,
    }));
}

const toEmergencyRow = (summary: EntrySummary): Row => ({
  type: 'emergency',
  key: summary.entry.id,
  summary,
});

const selectRows = createSelector(
  [selectExpiringItems, selectExpiringEntries, getLocale],
  (items, summaries) => [
    ...createSection(
      createHeading(
        t`Past its date`,
        t`It still counts as stock. Check it, then use it or discard it. Open it to fix a date.`,
      ),
      createItemRows(items, 'pastDate'),
    ),
    ...createSection(
      createHeading(
        t`Use these first`,
        t`At your usual pace, this much won’t be used in time.`,
      ),
      createItemRows(items, 'atRisk'),
    ),
    ...createSection(
      createHeading(
        t`Emergency food`,
        t`Eat it before it expires, then replace it.`,
      ),
      summaries
        .filter(({ status }) => status !== 'expired')
        .map(toEmergencyRow),
    ),
    ...createSection(
      createHeading(
        t`Expired emergency food`,
        t`It no longer counts. Replace it, then update or delete the entry.`,
      ),
      summaries
        .filter(({ status }) => status === 'expired')
        .map(toEmergencyRow),
    ),
  ],
);

export function UseSoonScreen({ navigation }: ScreenProps<'UseSoon'>) {
  const rows = useAppSelector(selectRows);
  const today = useAppSelector(selectToday);
  const [openSummary, setOpenSummary] = useState<EntrySummary | null>(null);

  function renderRow({ item: row, index }: { item: Row; index: number }) {
    if (row.type === 'item') {
      return <ExpiringItemRow stock={row.stock} status={row.status} />;
    }
    if (row.type === 'emergency') {
      return (
        <EntryRow
          summary={row.summary}
          today={today}
          onPress={setOpenSummary}
        />
      );
    }
    return (
      <View className={index === 0 ? 'gap-1 py-1' : 'gap-1 pb-1 pt-6'}>
        <SectionTitle title={row.title} />
        <Text variant="caption" color="textSecondary">
          {row.text}
        </Text>
      </View>
    );
  }

  return (
    <StackScreen
      hasInputs={false}
      header={<StackHeader title={t`Use soon`} onBack={navigation.goBack} />}
      scrollable={false}
    >
      <ScreenList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyView
            illustration={<JarShelf />}
            title={t`Nothing to use up`}
            text={t`Anything that might not be used before its date will show up here, while there’s still time.`}
          />
        }
      />
      {openSummary && (
        <EntrySheet
          summary={openSummary}
          onClose={() => setOpenSummary(null)}
        />
      )}
    </StackScreen>
  );
}
