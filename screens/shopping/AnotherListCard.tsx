import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/dialog/useDialog';
import { Text } from '../../components/Text';
import { formatMoney } from '../../i18n/numbers';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { selectCurrency } from '../../store/selectors/records';
import { ScanReceiptRow } from './ScanReceiptRow';
import {
  selectExtraStatus,
  selectAvailableBudget,
} from '../../store/selectors/shopping';
import { useGenerateList } from './useGenerateList';

export function AnotherListCard() {
  const dialog = useDialog();
  const currency = useAppSelector(selectCurrency);
  const budget = useAppSelector(selectAvailableBudget);
  const extraStatus = useAppSelector(selectExtraStatus);
  const generateList = useGenerateList();
  const [runGenerateList] = useBusyAction(generateList);

  async function prepareReceiptList() {
    const isAnotherShop = await dialog.confirm({
      title: t`Is this receipt from another trip?`,
      message: t`It goes on a new list. What you’ve already confirmed is in your stock, so scanning the same trip would count it twice.`,
      confirmLabel: t`Scan for a new list`,
    });
    return isAnotherShop && generateList();
  }

  return (
    <Card className="gap-3">
      <View>
        <Text variant="bodyStrong">{t`Shopping again this week?`}</Text>
        <Text variant="caption" color="textSecondary">
          {extraStatus === 'available'
            ? t`${{ amount: formatMoney(budget, currency) }} of this week’s extra budget is left. Anything you don’t spend is saved.`
            : t`Another list covers whatever your pantry still needs.`}
        </Text>
      </View>
      <ScanReceiptRow prepareList={prepareReceiptList}>
        <Button
          variant="secondary"
          label={t`Another list`}
          onPress={runGenerateList}
        />
      </ScanReceiptRow>
    </Card>
  );
}
