import { useDialog } from '../../../components/dialog/useDialog';
import { useToast } from '../../../components/toast/useToast';
import { exportSpreadsheet } from '../../../domain/spreadsheet/exportSpreadsheet';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useServices } from '../../../hooks/useServices';
import type {
  ExportMethod,
  OutputFile,
} from '../../../services/files/FileService';
import {
  selectActiveItems,
  selectToday,
} from '../../../store/selectors/records';

/** Returns a press handler that saves the active items as CSV, and whether it is running. */
export function useSpreadsheetExport() {
  const { files, locale } = useServices();
  const dialog = useDialog();
  const { showError, showSuccess } = useToast();
  const items = useAppSelector(selectActiveItems);
  const today = useAppSelector(selectToday);

  const confirmOmittedDates = () =>
    dialog.confirm({
      title: 'Export without dates?',
      message:
        'With every best-before date, this spreadsheet would be too large to import again. A backup keeps them all.',
      confirmLabel: 'Export without dates',
    });

  async function exportFile(file: OutputFile, method: ExportMethod) {
    try {
      if ((await files.exportFile(file, method)) !== 'saved') return;
      showSuccess('Spreadsheet exported', {
        label: 'Share',
        onPress: () => void exportFile(file, 'share'),
      });
    } catch {
      showError(
        'The spreadsheet couldn’t be exported. Check that your phone has free space, then try again.',
      );
    }
  }

  return useBusyAction(async () => {
    if (items.length === 0) {
      showError('There’s nothing to export yet. Add some items first.');
      return;
    }
    const { text, includesDates } = exportSpreadsheet(
      items,
      locale.getDecimalSeparator() === ',' ? ',' : '.',
    );
    if (!includesDates && !(await confirmOmittedDates())) return;
    await exportFile(
      {
        fileName: `putby-items-${today}.csv`,
        mimeType: 'text/csv',
        chunks: [text],
      },
      'save',
    );
  });
}
