import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatItemCount } from '../../i18n/numbers';
import { selectDamagedRecords } from '../../store/selectors/damage';
import { summarizeDamage } from '../common/backup/backupText';
import { selectDeletedRecords } from './selectors';
import { SettingsGroup } from './SettingsGroup';

/** Renders nothing until an item has been deleted or a record set aside. */
export function RecoveryGroup() {
  const navigation = useAppNavigation();
  const deletedItemCount = useAppSelector(selectDeletedRecords).length;
  const damagedRecords = useAppSelector(selectDamagedRecords);
  if (deletedItemCount === 0 && damagedRecords.length === 0) return null;

  return (
    <SettingsGroup title={t`Not in your totals`}>
      {deletedItemCount > 0 && (
        <SettingsRow
          icon={Undo2}
          title={t`Deleted items`}
          caption={formatItemCount(deletedItemCount)}
          chevron
          onPress={() => navigation.navigate('DeletedItems')}
        />
      )}
      {damagedRecords.length > 0 && (
        <SettingsRow
          icon={TriangleAlert}
          tone="warning"
          title={t({
            message: 'Set aside',
            comment: 'Title of the list of records that could not be read',
          })}
          caption={t`Couldn’t be read: ${{ recordNames: summarizeDamage(damagedRecords) }}`}
          chevron
          onPress={() => navigation.navigate('DamagedRecords')}
        />
      )}
    </SettingsGroup>
  );
}
