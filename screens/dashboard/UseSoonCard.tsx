import { plural, t } from '@lingui/core/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectExpiringEntries,
  selectExpiringItems,
} from '../../store/selectors/expiring';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';

/** Renders nothing while no stock is near or past its date. */
export function UseSoonCard() {
  const navigation = useAppNavigation();
  const items = useFocusedSelector(selectExpiringItems);
  const entries = useAppSelector(selectExpiringEntries);
  const firstUsable =
    items[0]?.item ?? entries.find(({ status }) => status !== 'expired')?.entry;
  const firstName = (firstUsable ?? entries[0]?.entry)?.name;
  if (!firstName) return null;

  const title = firstUsable ? t`Use soon` : t`Needs replacing`;
  const otherCount = items.length + entries.length - 1;
  const caption =
    otherCount > 0
      ? plural(otherCount, {
          one: `${firstName} and # more`,
          other: `${firstName} and # more`,
        })
      : firstName;
  return (
    <RowGroup>
      <ListRow
        aria-label={joinLabels([title, caption])}
        title={title}
        caption={caption}
        leading={<IconTile icon={Hourglass} tone="warning" />}
        chevron
        onPress={() => navigation.navigate('UseSoon')}
      />
    </RowGroup>
  );
}
