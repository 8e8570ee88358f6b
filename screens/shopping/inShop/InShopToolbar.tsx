import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useActions } from '../../../hooks/useActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { ReadOnlyBanner } from '../../common/subscription/ReadOnlyBanner';
import { selectHidesCheckedLines } from './rows';

export function InShopToolbar() {
  const navigation = useAppNavigation();
  const { updatePreferences } = useActions();
  const hidesCheckedLines = useAppSelector(selectHidesCheckedLines);
  return (
    <>
      <ReadOnlyBanner />
      <View className="-mx-4 flex-row flex-wrap justify-between">
        <Button
          variant="text"
          size="compact"
          icon={hidesCheckedLines ? Eye : EyeOff}
          label={hidesCheckedLines ? 'Show ticked' : 'Hide ticked'}
          onPress={() =>
            void updatePreferences({ hidesCheckedLines: !hidesCheckedLines })
          }
        />
        <Button
          variant="text"
          size="compact"
          icon={ArrowUpDown}
          label="Aisle order"
          onPress={() => navigation.navigate('AisleOrder')}
        />
      </View>
    </>
  );
}
