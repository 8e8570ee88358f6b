import { t } from '@lingui/core/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useActions } from '../../../hooks/useActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useIsCompactLayout } from '../../../theme/layout';
import { ReadOnlyBanner } from '../../common/subscription/ReadOnlyBanner';
import { ScanPacksButton } from '../ScanPacksButton';
import { selectHidesCheckedLines } from './rows';

export function InShopToolbar() {
  const navigation = useAppNavigation();
  const { updatePreferences } = useActions();
  const hidesCheckedLines = useAppSelector(selectHidesCheckedLines);
  const isCompact = useIsCompactLayout();
  const visibilityIcon = hidesCheckedLines ? Eye : EyeOff;
  return (
    <>
      <ReadOnlyBanner />
      <View className="flex-row items-center">
        <View className="-ml-4 flex-1 flex-row flex-wrap">
          <Button
            variant="text"
            size="compact"
            icon={isCompact ? undefined : visibilityIcon}
            label={hidesCheckedLines ? t`Show checked` : t`Hide checked`}
            onPress={() =>
              void updatePreferences({ hidesCheckedLines: !hidesCheckedLines })
            }
          />
          <Button
            variant="text"
            size="compact"
            icon={isCompact ? undefined : ArrowUpDown}
            label={t`Aisle order`}
            onPress={() => navigation.navigate('AisleOrder')}
          />
        </View>
        <ScanPacksButton />
      </View>
    </>
  );
}
