import { plural, t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import {
  countMissingPacks,
  getItemLines,
} from '../../../domain/scanning/listScanOperations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectOpenList } from '../../../store/selectors/records';
import { useIsLargeText } from '../../../theme/layout';
import type { ManualAction } from '../CameraProblemView';
import { ScannerButton } from '../ScannerButton';
import type { TallyEntry } from './useScanTally';

type TallyControlsProps = {
  latestEntry: TallyEntry;
  typeAction: ManualAction;
  onUndo: () => void;
  onRepeat: (packCount: number) => void;
};

/** The repeat button adds one pack, or all that the list still needs of that item. */
export function TallyControls({
  latestEntry: { item, pack, target, wasAlreadyChecked },
  typeAction,
  onUndo,
  onRepeat,
}: TallyControlsProps) {
  const navigation = useAppNavigation();
  const list = useAppSelector(selectOpenList);
  const isLargeText = useIsLargeText();
  const lines = target === 'list' ? getItemLines(list, item.id) : [];
  const packCount = Math.max(1, countMissingPacks(lines, item, pack.size));
  const buttonClass = isLargeText ? 'grow' : 'flex-1';

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-1.5">
      <IconButton
        icon={Undo2}
        label={t`Undo last scan`}
        variant="overlay"
        onPress={onUndo}
      />
      <IconButton icon={Keyboard} variant="overlay" {...typeAction} />
      <View
        className={clsx(
          'flex-row flex-wrap gap-1.5',
          isLargeText ? 'w-full' : 'flex-1',
        )}
      >
        {!wasAlreadyChecked && (
          <View className={buttonClass}>
            <ScannerButton
              label={t({
                message: plural(packCount, { one: '# more', other: '# more' }),
                context: 'count further packs like the one scanned',
                comment: 'At most 8 characters',
              })}
              onPress={() => onRepeat(packCount)}
            />
          </View>
        )}
        <View className={buttonClass}>
          <ScannerButton
            label={t`Done`}
            isPrimary
            onPress={navigation.goBack}
          />
        </View>
      </View>
    </View>
  );
}
