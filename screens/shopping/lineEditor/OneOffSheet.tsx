import { t } from '@lingui/core/macro';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormDecimalField } from '../../../components/FormDecimalField';
import { FormTextField } from '../../../components/FormTextField';
import { useToast } from '../../../components/toast/useToast';
import type { OneOffLine } from '../../../domain/shopping/oneOffLine';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useMoneyInputFormat } from '../../../hooks/useMoneyInputFormat';
import { getCurrencyAffix } from '../../../i18n/numbers';
import { selectCurrency } from '../../../store/selectors/records';
import { createUndoAction } from '../../common/createUndoAction';
import {
  createNumberTextSchema,
  nameTextSchema,
  PRICE_RULES,
} from '../../common/formSchemas';
import { EditorSheet } from '../../common/EditorSheet';

const oneOffFormSchema = z.object({
  name: nameTextSchema,
  price: createNumberTextSchema(PRICE_RULES),
});

type OneOffSheetProps = { line: OneOffLine; onClose: () => void };

export function OneOffSheet({ line, onClose }: OneOffSheetProps) {
  const { addOneOffLine, removeOneOffLine, updateOneOffLine } = useActions();
  const toast = useToast();
  const currency = useAppSelector(selectCurrency);
  const formatPrice = useMoneyInputFormat();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(oneOffFormSchema),
    defaultValues: {
      name: line.name,
      price: line.price > 0 ? formatPrice(line.price) : '',
    },
  });

  const [saveLine, isSaving] = useBusyAction(() =>
    handleSubmit(async changes => {
      if (await updateOneOffLine(line.id, changes)) onClose();
    })(),
  );
  const [removeLine] = useBusyAction(async () => {
    if (!(await removeOneOffLine(line.id))) return;
    onClose();
    toast.showSuccess(
      t`${{ itemName: line.name }} removed`,
      createUndoAction(() => addOneOffLine(line.name, line.price)),
    );
  });

  return (
    <EditorSheet
      title={line.name}
      caption={t`A one-off. It isn’t added to your stock.`}
      isDirty={formState.isDirty}
      isSaving={isSaving}
      onSave={saveLine}
      removeLabel={t`Remove from list`}
      onRemove={removeLine}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t`Name`} />
      <FormDecimalField
        control={control}
        name="price"
        label={t`Price`}
        placeholder={t`Optional`}
        {...getCurrencyAffix(currency)}
        onSubmitEditing={() => saveLine()}
      />
    </EditorSheet>
  );
}
