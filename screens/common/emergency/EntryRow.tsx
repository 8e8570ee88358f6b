import { t } from '@lingui/core/macro';
import Backpack from 'lucide-react-native/icons/backpack';
import Package from 'lucide-react-native/icons/package';
import Soup from 'lucide-react-native/icons/soup';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { CalendarDate } from '../../../domain/common/dates';
import type { EntrySummary } from '../../../domain/emergency/emergencyBreakdown';
import { joinLabels } from '../../../i18n/lists';
import { formatShortDate } from '../../../i18n/dates';
import { formatEntryDays, formatServings } from './labels';

const TYPE_ICONS = {
  'freeze-dried': Soup,
  MRE: Backpack,
  kit: Package,
  other: Utensils,
};

const STATUS_TONES = {
  inDate: 'info',
  expiringSoon: 'warning',
  expired: 'danger',
} as const;

type EntryRowProps = {
  summary: EntrySummary;
  today: CalendarDate;
  onPress: (summary: EntrySummary) => void;
};

export const EntryRow = memo(function EntryRow({
  summary,
  today,
  onPress,
}: EntryRowProps) {
  const { entry, days, status } = summary;
  const isExpired = status === 'expired';
  const tone = STATUS_TONES[status];
  const caption = isExpired
    ? t`Not counted in the total`
    : formatServings(entry);
  const value = isExpired ? undefined : formatEntryDays(days);
  const date =
    status !== 'inDate' &&
    entry.expires &&
    formatShortDate(entry.expires, today);
  const expiryText =
    date && (isExpired ? t`Expired ${date}` : t`Expires ${date}`);

  return (
    <ListRow
      aria-label={joinLabels([entry.name, expiryText, caption, value])}
      leading={
        <IconTile
          icon={isExpired ? TriangleAlert : TYPE_ICONS[entry.type]}
          tone={tone}
        />
      }
      title={entry.name}
      titleColor={isExpired ? 'danger' : undefined}
      badge={expiryText && <Badge label={expiryText} tone={tone} />}
      caption={caption}
      value={value}
      onPress={() => onPress(summary)}
    />
  );
});
