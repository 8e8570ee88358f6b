import { t } from '@lingui/core/macro';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { groupBy } from '../../../domain/common/sections';
import { formatNumber } from '../../../i18n/numbers';
import type { TallyEntry } from './useScanTally';

function describeTotal(entries: readonly TallyEntry[]): string {
  const packCount = entries.reduce((sum, entry) => sum + entry.packCount, 0);
  const sign = entries[0]?.target === 'use' ? '−' : '+';
  return `${sign}${formatNumber(packCount)}`;
}

/** The packs scanned of each item, the latest item first. Packs that were used are totalled separately. */
export function TallyStrip({ entries }: { entries: readonly TallyEntry[] }) {
  const groups = groupBy(
    [...entries].reverse(),
    ({ item, target }) => `${item.id}:${target === 'use'}`,
  );
  // Equal packs have equal instructions, so only the total tells a screen reader of the next one.
  const [latestGroup = []] = groups.values();
  useAnnouncement(describeTotal(latestGroup));
  return (
    <ScrollView
      horizontal
      aria-label={t`Packs scanned`}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter grow-0"
      contentContainerClassName="grow justify-center gap-2 px-gutter"
    >
      {[...groups].map(([key, groupEntries]) => (
        <View
          key={key}
          accessible
          className="flex-row gap-1.5 rounded-full bg-on-hero/15 px-3 py-1.5"
        >
          <Text
            variant="control"
            color="onHero"
            numberOfLines={1}
            className="max-w-40"
          >
            {groupEntries[0]?.item.name}
          </Text>
          <Text variant="control" color="heroAccent">
            {describeTotal(groupEntries)}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}
