import { t } from '@lingui/core/macro';
import FileCheck from 'lucide-react-native/icons/file-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { toCalendarDate } from '../../domain/common/dates';
import { formatFullDate } from '../../i18n/dates';
import { formatNumber } from '../../i18n/numbers';
import { formatMembers } from '../../i18n/settings';
import { countRecords } from '../../domain/backup/recordCounts';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Backup } from '../../store/format/backupFile';
import { summarizeDamage } from '../common/backup/backupText';
import { DataExportRow } from '../common/backup/DataExportRow';

const getCountRows = () =>
  [
    { key: 'foodCount', title: t`Foods` },
    { key: 'supplyCount', title: t`Supplies` },
    { key: 'emergencyItemCount', title: t`Emergency food` },
    { key: 'confirmedListCount', title: t`Shopping trips` },
    { key: 'weekCloseCount', title: t`Weeks closed` },
  ] as const;

type BackupPreviewProps = { backup: Backup; replacesData: boolean };

export function BackupPreview({ backup, replacesData }: BackupPreviewProps) {
  const records = useAppSelector(state => state.records);
  const currentCounts = records && countRecords(records);
  const backupCounts = countRecords(backup.records);
  const exportDate = toCalendarDate(new Date(backup.exportedAt));

  return (
    <>
      {replacesData && (
        <>
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title={t`This replaces all your Putby data`}
            text={t`It can’t be undone. To keep what you have now, export it first.`}
          />
          <RowGroup>
            <DataExportRow />
          </RowGroup>
        </>
      )}
      {!!backup.omittedRecords?.length && (
        <Notice
          tone="neutral"
          icon={Info}
          title={t`This file leaves something out`}
          text={t`Couldn’t be read: ${{ recordNames: summarizeDamage(backup.omittedRecords) }}`}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FileCheck} tone="primary" />}
          title={t`Backup from ${{ date: formatFullDate(exportDate) }}`}
          caption={formatMembers(backup.records.household)}
        />
        {getCountRows().map(({ key, title }) => (
          <ListRow
            key={key}
            accessible
            title={title}
            caption={
              currentCounts
                ? t`Replaces ${{ count: formatNumber(currentCounts[key]) }} on this phone`
                : undefined
            }
            value={formatNumber(backupCounts[key])}
          />
        ))}
      </RowGroup>
    </>
  );
}
