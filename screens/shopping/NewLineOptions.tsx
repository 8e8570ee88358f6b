import { t } from '@lingui/core/macro';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useDialog } from '../../components/dialog/useDialog';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useToast } from '../../components/toast/useToast';
import { findSuggestion } from '../../domain/catalog/suggestions';
import { findItemByName } from '../../domain/items/itemOperations';
import type { LineGroup } from '../../domain/shopping/shoppingLine';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { selectItems } from '../../store/selectors/records';
import { nameTextSchema } from '../common/formSchemas';

type NewLineOptionsProps = {
  name: string;
  group: LineGroup;
  onOneOffAdded: () => void;
};

/** The two ways to put a typed name on the list. */
export function NewLineOptions({
  name,
  group,
  onOneOffAdded,
}: NewLineOptionsProps) {
  const { addOneOffLine } = useActions();
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const isTracked = useAppSelector(
    state => !!findItemByName(selectItems(state), name),
  );

  const [addOneOff] = useBusyAction(async () => {
    const [issue] = nameTextSchema.safeParse(name).error?.issues ?? [];
    if (issue) return toast.showError(issue.message);
    if (!(await addOneOffLine(name))) return;
    toast.showSuccess(t`${name} is on your list`);
    onOneOffAdded();
  });

  const [openItemEditor] = useBusyAction(async () => {
    const kind =
      findSuggestion(name)?.kind ??
      (await dialog.choose({
        title: t`Is “${name}” a food or a supply?`,
        actions: [
          { value: 'food', label: t`Food`, variant: 'secondary' },
          { value: 'supply', label: t`Household supply` },
        ] as const,
      }));
    if (kind === null) return;
    navigation.navigate('ItemEditor', {
      kind,
      prefill: { name },
      listGroup: group,
    });
  });

  return (
    <RowGroup className="mt-3">
      <SettingsRow
        icon={PenLine}
        tone="accent"
        title={t`Add “${name}” as a one-off`}
        caption={t`Just for this trip. It isn’t tracked.`}
        onPress={addOneOff}
      />
      {!isTracked && (
        <SettingsRow
          icon={PackagePlus}
          title={t`Add as a new item`}
          caption={t`Track it, and put it on this list.`}
          chevron
          onPress={openItemEditor}
        />
      )}
    </RowGroup>
  );
}
