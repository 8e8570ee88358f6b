import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { t } from '@lingui/core/macro';
import { useDialog } from '../../../components/dialog/useDialog';
import { useToast } from '../../../components/toast/useToast';
import {
  MAX_SPREADSHEET_BYTES,
  MAX_SPREADSHEET_ROW_COUNT,
} from '../../../domain/limits';
import {
  exportSpreadsheet,
  exportWorkbook,
} from '../../../domain/spreadsheet/exportSpreadsheet';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useServices } from '../../../hooks/useServices';
import { getLocale } from '../../../i18n/locale';
import type {
  ExportMethod,
  OutputFile,
} from '../../../services/files/FileService';
import { yieldToEventLoop } from '../../../store/progress';
import {
  selectActiveItems,
  selectHousehold,
  selectToday,
} from '../../../store/selectors/records';

const MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** Returns a press handler that saves the active items as a workbook or as CSV, and whether it is running. */
export function useSpreadsheetExport() {
  const { files, locale } = useServices();
  const dialog = useDialog();
  const { showError, showSuccess } = useToast();
  const items = useAppSelector(selectActiveItems);
  const { locations } = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);

  const chooseFormat = () =>
    dialog.choose({
      title: t`Export your items`,
      message: t`Edit the sheet and import it again whenever you like. Only your edits are applied.`,
      actions: [
        { value: 'xlsx', label: t`Excel workbook` },
        { value: 'csv', label: t`CSV file` },
      ],
    });

  const confirmLargeFile = () =>
    dialog.confirm({
      title: t`Export a very long sheet?`,
      message: t`It’s too long to import all at once. To bring edits back, delete the rows of the items that you didn’t edit.`,
      confirmLabel: t`Export`,
    });

  async function createContent(format: keyof typeof MIME_TYPES) {
    const { language } = getLocale();
    if (format === 'xlsx') return exportWorkbook(items, locations, language);
    const separator = locale.getDecimalSeparator() === ',' ? ',' : '.';
    const { text, rowCount } = exportSpreadsheet(
      items,
      separator,
      locations,
      language,
    );
    return { bytes: utf8fromStringLoose(text), rowCount };
  }

  async function exportFile(file: OutputFile, method: ExportMethod) {
    try {
      if ((await files.exportFile(file, method)) !== 'saved') return;
      showSuccess(t`Spreadsheet exported`, {
        label: t`Share`,
        onPress: () => void exportFile(file, 'share'),
      });
    } catch {
      showError(
        t`The spreadsheet couldn’t be exported. Check that your phone has free space, then try again.`,
      );
    }
  }

  return useBusyAction(async () => {
    if (items.length === 0) {
      showError(t`There’s nothing to export yet. Add some items first.`);
      return;
    }
    const format = await chooseFormat();
    if (!format) return;
    // The dialog closes before a long export blocks the thread.
    await yieldToEventLoop();
    const { bytes, rowCount } = await createContent(format);
    const isTooLarge =
      rowCount > MAX_SPREADSHEET_ROW_COUNT ||
      bytes.length > MAX_SPREADSHEET_BYTES;
    if (isTooLarge && !(await confirmLargeFile())) return;
    const fileName = `putby-items-${today}.${format}`;
    await exportFile(
      { fileName, mimeType: MIME_TYPES[format], chunks: [bytes] },
      'save',
    );
  });
}
