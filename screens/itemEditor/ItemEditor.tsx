import type { PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { Item, ItemInput } from '../../domain/items/item';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { GoalCard } from '../common/items/GoalCard';
import { DeleteItemButton } from './DeleteItemButton';
import { DetailFields } from './DetailFields';
import { IdentityFields } from './IdentityFields';
import { type ItemForm, toDraftItem } from './itemFormSchema';
import { QuantityFields } from './QuantityFields';
import { useDuplicateCheck } from './useDuplicateCheck';
import type { ItemFormProps } from './useItemForm';

type ItemEditorProps = ItemFormProps & {
  title: string;
  /** Absent for a new item. */
  storedItem?: Item;
  /** Resolves true when the editor can close. */
  saveItem: (input: ItemInput) => Promise<boolean>;
};

function DraftGoalCard({ control }: Pick<ItemForm, 'control'>) {
  return <GoalCard item={useWatch({ control, compute: toDraftItem })} />;
}

/** `children` precede the summary card. */
export function ItemEditor({
  form,
  controller,
  title,
  storedItem,
  saveItem,
  children,
}: PropsWithChildren<ItemEditorProps>) {
  const navigation = useAppNavigation();
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const checkUniqueness = useDuplicateCheck({
    form,
    itemId: storedItem?.id,
    leaveScreen,
  });
  const [submitForm, isSaving] = useBusyAction(
    form.handleSubmit(async input => {
      if (checkUniqueness(input) && (await saveItem(input))) {
        leaveScreen();
      }
    }),
  );

  return (
    <StackScreen
      header={
        <StackHeader
          title={title}
          onBack={navigation.goBack}
          action={
            storedItem && (
              <DeleteItemButton item={storedItem} leaveScreen={leaveScreen} />
            )
          }
        />
      }
      footer={<Button label="Save" busy={isSaving} onPress={submitForm} />}
    >
      {children}
      <DraftGoalCard control={form.control} />
      <IdentityFields form={form} controller={controller} isNew={!storedItem} />
      <QuantityFields form={form} controller={controller} />
      <DetailFields form={form} controller={controller} />
    </StackScreen>
  );
}
