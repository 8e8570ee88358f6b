import { t } from '@lingui/core/macro';
import { type PropsWithChildren, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { Item, ItemInput } from '../../domain/items/item';
import type { UnitChangeResult } from '../../domain/items/QuantityEntries';
import { convertItem } from '../../domain/items/unitChange';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { GoalCard } from '../common/items/GoalCard';
import { DeleteItemButton } from './DeleteItemButton';
import { DetailFields } from './DetailFields';
import { toDraftItem } from './formValues';
import { IdentityFields } from './IdentityFields';
import type { ItemForm } from './itemFormSchema';
import { JoinItemNotice } from './packs/JoinItemNotice';
import { QuantityFields } from './QuantityFields';
import { StorageModeField } from './StorageModeField';
import { UnitChangeNotice } from './UnitChangeNotice';
import { useDuplicateCheck } from './useDuplicateCheck';
import type { ItemFormProps } from './useItemForm';

type ItemEditorProps = ItemFormProps & {
  title: string;
  /** Absent for a new item. */
  storedItem?: Item;
  /** Resolves true when the editor can close. */
  saveItem: (input: ItemInput) => Promise<boolean>;
};

function DraftGoalCard({
  control,
  storedItem,
}: Pick<ItemForm, 'control'> & Pick<ItemEditorProps, 'storedItem'>) {
  const draft = useWatch({ control, compute: toDraftItem });
  const goalCorrections =
    storedItem && convertItem(storedItem, draft).goalCorrections;
  return <GoalCard item={{ ...draft, goalCorrections }} />;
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
  const { isDirty, defaultValues } = useFormState({ control: form.control });
  const leaveScreen = useDiscardGuard(isDirty);
  const checkUniqueness = useDuplicateCheck({
    form,
    controller,
    itemId: storedItem?.id,
    leaveScreen,
  });
  const [submitForm, isSaving] = useBusyAction(
    form.handleSubmit(async input => {
      const isValid = controller.validateRounding() && checkUniqueness(input);
      if (isValid && (await saveItem(input))) leaveScreen();
    }),
  );

  const [unitChange, setUnitChange] = useState<{
    unit: string;
    result: UnitChangeResult | null;
  } | null>(null);
  const unit = useWatch({ control: form.control, name: 'unit' });
  const formProps = { form, controller };
  const isScanned = !storedItem && !!defaultValues?.barcode;

  function changeUnit(nextUnit: string) {
    if (nextUnit === form.getValues('unit')) return;
    setUnitChange({ unit: nextUnit, result: controller.changeUnit(nextUnit) });
  }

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
      footer={<Button label={t`Save`} busy={isSaving} onPress={submitForm} />}
    >
      {children}
      {isScanned && <JoinItemNotice {...formProps} leaveScreen={leaveScreen} />}
      <DraftGoalCard control={form.control} storedItem={storedItem} />
      <IdentityFields
        {...formProps}
        isNew={!storedItem}
        onChangeUnit={changeUnit}
      />
      {unitChange?.unit === unit && unitChange.result && (
        <UnitChangeNotice result={unitChange.result} unit={unit} />
      )}
      <StorageModeField {...formProps} />
      <QuantityFields {...formProps} onChangeUnit={changeUnit} />
      <DetailFields {...formProps} itemId={storedItem?.id} />
    </StackScreen>
  );
}
