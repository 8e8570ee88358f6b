import { t } from '@lingui/core/macro';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useIsCompactLayout } from '../../theme/layout';

type ScanReceiptRowProps = PropsWithChildren<{
  /** Opens a list for the receipt's matches. The scanner opens only when it resolves true. */
  prepareList?: () => Promise<boolean>;
}>;

/** "Scan receipt" beside the button in `children`. It shrinks to an icon when both labels would not fit. */
export function ScanReceiptRow({ prepareList, children }: ScanReceiptRowProps) {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const [openScanner] = useBusyAction(async () => {
    if (!prepareList || (await prepareList())) {
      navigation.navigate('ReceiptCamera');
    }
  });
  const scanProps = {
    icon: ScanText,
    label: t`Scan receipt`,
    onPress: openScanner,
  };

  return isCompact ? (
    <View className="flex-row items-center gap-2">
      <IconButton {...scanProps} />
      <View className="flex-1">{children}</View>
    </View>
  ) : (
    <ButtonRow>
      <Button variant="secondary" {...scanProps} />
      {children}
    </ButtonRow>
  );
}
