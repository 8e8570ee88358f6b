import { plural, t } from '@lingui/core/macro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { createSelector } from 'reselect';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import {
  getOpenListReceipts,
  isOnOpenList,
} from '../../domain/receipt/counting/countedLines';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatShortDate } from '../../i18n/dates';
import { formatMoney } from '../../i18n/numbers';
import {
  selectCurrency,
  selectRecords,
  selectToday,
} from '../../store/selectors/records';

const NO_RECEIPTS: never[] = [];

const selectAppliedReceipts = createSelector([selectRecords], records => {
  const receipts = getOpenListReceipts(records);
  return receipts.length > 0 ? receipts : NO_RECEIPTS;
});

const formatAppliedCount = (lineCount: number) =>
  plural(lineCount, { one: `# line applied`, other: `# lines applied` });

/** The receipts that checked lines on the open list. Each reopens its review. */
export function AppliedReceipts() {
  const navigation = useAppNavigation();
  const receipts = useAppSelector(selectAppliedReceipts);
  const currency = useAppSelector(selectCurrency);
  const today = useAppSelector(selectToday);
  if (receipts.length === 0) return null;
  return (
    <RowGroup>
      {receipts.map(({ id, scannedOn, lines, sumCheck }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={ReceiptText} tone="primary" />}
          title={t`Receipt of ${{ date: formatShortDate(scannedOn, today) }}`}
          caption={formatAppliedCount(lines.filter(isOnOpenList).length)}
          value={sumCheck ? formatMoney(sumCheck.total, currency) : undefined}
          accessibilityHint={t`Change this receipt’s matches`}
          chevron
          onPress={() =>
            navigation.navigate('ReceiptMatches', { receiptId: id })
          }
        />
      ))}
    </RowGroup>
  );
}
