import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { TabHeader } from '../../components/TabHeader';
import { createSection } from '../../domain/common/sections';
import type { EntrySummary } from '../../domain/emergency/emergencyBreakdown';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/selectors/records';
import { ReadOnlyBanner } from '../common/subscription/ReadOnlyBanner';
import { EmergencyHero } from './EmergencyHero';
import { EntryRow } from '../common/emergency/EntryRow';
import { EntrySheet } from '../common/emergency/EntrySheet';
import { selectEmergencyBreakdown } from '../../store/selectors/emergency';
import { WaterCard } from './WaterCard';

/** A string is a section title. */
type Row = string | EntrySummary;

const getRowKey = (row: Row) => (typeof row === 'string' ? row : row.entry.id);
const getRowType = (row: Row) => typeof row;

export function EmergencyScreen() {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const { unexpired, expired } = useAppSelector(selectEmergencyBreakdown);
  const [openSummary, setOpenSummary] = useState<EntrySummary | null>(null);
  const rows = useMemo(
    () => [
      ...createSection<Row>(t`In date`, unexpired),
      ...createSection<Row>(t`Expired`, expired),
    ],
    [unexpired, expired],
  );
  const openEditor = () => navigation.navigate('EmergencyEditor');

  return (
    <TabScreen
      hasInputs={false}
      scrollable={false}
      header={
        <TabHeader
          title={t`Emergency`}
          caption={t`Kept apart from everyday food`}
          actions={
            <IconButton
              icon={Plus}
              label={t`Add emergency food`}
              variant="primary"
              onPress={openEditor}
            />
          }
        />
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionTitle title={row} className="pt-5" />
          ) : (
            <EntryRow summary={row} today={today} onPress={setOpenSummary} />
          )
        }
        ListHeaderComponent={
          <View className="gap-3 pt-1">
            <ReadOnlyBanner />
            {rows.length > 0 && <EmergencyHero />}
          </View>
        }
        ListEmptyComponent={
          <EmptyView
            title={t`No emergency food yet`}
            text={t`Add kits, freeze-dried meals or rations to see how long they would feed you.`}
          >
            <Button
              label={t`Add your first entry`}
              icon={Plus}
              onPress={openEditor}
            />
          </EmptyView>
        }
        ListFooterComponent={<WaterCard />}
      />
      {openSummary && (
        <EntrySheet
          summary={openSummary}
          onClose={() => setOpenSummary(null)}
        />
      )}
    </TabScreen>
  );
}
