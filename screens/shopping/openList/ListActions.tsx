import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/toast/useToast';
import { useAppEnvironment } from '../../../hooks/AppContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import type { AppState } from '../../../store/AppState';
import { selectLineCount } from '../../../store/selectors/shopping';

type ListActionsProps = {
  /** Runs on press, because a subscription would render the buttons whenever a line is checked. */
  selectSharedText: (state: AppState) => string;
};

/** The header buttons of an open list: Share and Add. */
export function ListActions({ selectSharedText }: ListActionsProps) {
  const { services, store } = useAppEnvironment();
  const navigation = useAppNavigation();
  const toast = useToast();
  const hasLines = useAppSelector(state => selectLineCount(state) > 0);

  const [shareList] = useBusyAction(async () => {
    const text = selectSharedText(store.getState());
    try {
      await services.files.shareText(text);
    } catch {
      toast.showError(t`The list couldn’t be shared. Try again.`);
    }
  });

  return (
    <View className="flex-row gap-2">
      {hasLines && (
        <IconButton icon={Share} label={t`Share list`} onPress={shareList} />
      )}
      <IconButton
        icon={Plus}
        variant="primary"
        label={t`Add to list`}
        onPress={() => navigation.navigate('AddListLine')}
      />
    </View>
  );
}
