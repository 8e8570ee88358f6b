import Share from 'lucide-react-native/icons/share';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/toast/useToast';
import { formatListText } from '../../../i18n/shoppingList';
import { getOpenList } from '../../../domain/shopping/listOperations';
import { useAppEnvironment } from '../../../hooks/AppContext';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { selectRecords } from '../../../store/selectors/records';
import { selectLineCount } from '../../../store/selectors/shopping';

export function ShareListButton() {
  const { services, store } = useAppEnvironment();
  const toast = useToast();
  const hasLines = useAppSelector(state => selectLineCount(state) > 0);

  const [shareList] = useBusyAction(async () => {
    // Read on press, because a subscription would render this button on every tick.
    const records = selectRecords(store.getState());
    const { currency } = records.household;
    const text = formatListText(getOpenList(records), currency);
    try {
      await services.files.shareText(text);
    } catch {
      toast.showError('The list couldn’t be shared. Try again.');
    }
  });

  if (!hasLines) return null;
  return <IconButton icon={Share} label="Share list" onPress={shareList} />;
}
