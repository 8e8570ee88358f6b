import { t } from '@lingui/core/macro';
import Download from 'lucide-react-native/icons/download';
import { ProgressBar } from '../../../components/ProgressBar';
import {
  type CalendarDate,
  toCalendarDate,
} from '../../../domain/common/dates';
import { formatLongDate } from '../../../i18n/dates';
import { useAppSelector } from '../../../hooks/useAppSelector';
import {
  selectPreferences,
  selectToday,
} from '../../../store/selectors/records';
import { SettingsRow } from '../../../components/SettingsRow';
import { useDataExport } from './useDataExport';

function describeLastExport(instant: string | null, today: CalendarDate) {
  if (instant === null) return t`No backup yet`;
  const date = toCalendarDate(new Date(instant));
  return date === today
    ? t`Last exported today`
    : t`Last exported ${{ date: formatLongDate(date, today) }}`;
}

/** A row that exports a backup, or the raw data while no records are loaded. It works outside navigation. */
export function DataExportRow() {
  const { exportData, isBackup, isExporting, progress } = useDataExport();
  const { lastExportAt } = useAppSelector(selectPreferences);
  const today = useAppSelector(selectToday);
  const idleCaption = isBackup
    ? describeLastExport(lastExportAt, today)
    : t`A copy of everything stored, just as it is`;

  return (
    <SettingsRow
      icon={Download}
      title={isBackup ? t`Export backup` : t`Export raw data`}
      caption={isExporting ? t`Preparing your file…` : idleCaption}
      busy={isExporting}
      onPress={exportData}
    >
      {isExporting && isBackup && <ProgressBar progress={progress} />}
    </SettingsRow>
  );
}
