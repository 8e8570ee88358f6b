import { t } from '@lingui/core/macro';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useActions } from '../../../hooks/useActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useIsLargeText } from '../../../theme/layout';
import { ScanReceiptRow } from '../ScanReceiptRow';
import {
  selectLineCount,
  selectListTotals,
} from '../../../store/selectors/shopping';
import { ListTotal } from './ListTotal';
import { useConfirmList } from './useConfirmList';

/** At large text sizes the total moves to the list's header and the label shortens, to leave room for the lines. */
export function ConfirmBar() {
  const { setAllLinesChecked } = useActions();
  const navigation = useAppNavigation();
  const confirmList = useConfirmList(route => {
    if (route) navigation.navigate(route);
  });
  const isLargeText = useIsLargeText();
  const hasLines = useAppSelector(state => selectLineCount(state) > 0);
  const isAllChecked = useAppSelector(
    state =>
      selectListTotals(state)?.checkedLineCount === selectLineCount(state),
  );
  const confirmLabel = hasLines ? t`Confirm purchases` : t`Confirm list`;

  return (
    <>
      {hasLines && (
        <View className="-mx-gutter -mt-3 flex-row items-center justify-center border-t border-border pl-gutter pr-1 pt-1.5">
          {!isLargeText && <ListTotal className="flex-1" />}
          <Button
            variant="text"
            size="compact"
            icon={CheckCheck}
            label={isAllChecked ? t`Untick all` : t`Tick all`}
            onPress={() => void setAllLinesChecked(!isAllChecked)}
          />
        </View>
      )}
      <ScanReceiptRow>
        <Button
          label={isLargeText ? t`Confirm` : confirmLabel}
          aria-label={confirmLabel}
          onPress={confirmList}
        />
      </ScanReceiptRow>
    </>
  );
}
