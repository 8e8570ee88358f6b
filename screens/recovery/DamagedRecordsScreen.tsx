import { t } from '@lingui/core/macro';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SettingsRow } from '../../components/SettingsRow';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { formatNumber } from '../../i18n/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { selectDamagedRecords } from '../../store/selectors/damage';
import { createDamageRows, type DamageRow } from '../common/backup/backupText';
import { useDataExport } from '../common/backup/useDataExport';

function renderRow({ item: { title, caption, count } }: { item: DamageRow }) {
  const value = count > 1 ? `×${formatNumber(count)}` : undefined;
  return <ListRow accessible title={title} caption={caption} value={value} />;
}

function DamageActions({ onRemoved }: { onRemoved: () => void }) {
  const dialog = useDialog();
  const { removeDamagedRecords } = useActions();
  const { exportData, isExporting } = useDataExport('save', { isRaw: true });
  const [confirmRemoval] = useBusyAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: t`Delete what was set aside?`,
      message: t`It can’t be repaired afterward. The rest of your data stays.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (isConfirmed && (await removeDamagedRecords())) onRemoved();
  });

  return (
    <RowGroup className="mt-5">
      <SettingsRow
        icon={Download}
        title={t`Export raw data`}
        caption={t`A copy that includes what was set aside`}
        busy={isExporting}
        onPress={exportData}
      />
      <SettingsRow
        icon={Trash2}
        tone="danger"
        title={t`Delete what was set aside`}
        onPress={confirmRemoval}
      />
    </RowGroup>
  );
}

export function DamagedRecordsScreen({
  navigation,
}: ScreenProps<'DamagedRecords'>) {
  const { acknowledgeDamage } = useActions();
  const records = useAppSelector(selectDamagedRecords);
  const rows = useMemo(() => createDamageRows(records), [records]);
  const [acknowledgeAndClose] = useBusyAction(async () => {
    if (await acknowledgeDamage()) navigation.goBack();
  });

  return (
    <StackScreen
      header={
        <StackHeader
          title={t({
            message: 'Set aside',
            comment: 'Title of the list of records that could not be read',
          })}
          onBack={navigation.goBack}
        />
      }
      footer={<Button label={t`Got it`} onPress={acknowledgeAndClose} />}
      scrollable={false}
    >
      <ScreenList
        data={rows}
        keyExtractor={row => row.key}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className="pb-2">
            <Text color="textSecondary">
              {t`Putby couldn’t read what’s listed here, so it’s left out of your totals and backups. Everything else opened as usual.`}
            </Text>
          </View>
        }
        ListFooterComponent={<DamageActions onRemoved={navigation.goBack} />}
      />
    </StackScreen>
  );
}
