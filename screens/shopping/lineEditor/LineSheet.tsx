import { t } from '@lingui/core/macro';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { hasPrice, type Item } from '../../../domain/items/item';
import {
  getLineKey,
  hasSamePack,
  type ShoppingLine,
} from '../../../domain/shopping/shoppingLine';
import { canTakeFromReserve } from '../../../domain/shopping/shoppingList';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useDecimalInputFormat } from '../../../hooks/useDecimalInputFormat';
import { useMoneyInputFormat } from '../../../hooks/useMoneyInputFormat';
import {
  formatItemPacks,
  formatLineCost,
  getSectionTitle,
} from '../../../i18n/shoppingList';
import { selectHousehold, selectToday } from '../../../store/selectors/records';
import { PackStepper } from '../PackStepper';
import { EditorSheet } from '../../common/EditorSheet';
import { PackFields, packFormSchema } from './PackFields';
import { useRemoveLines } from './useRemoveLines';

type LineSheetProps = {
  item: Item;
  /** The lines of `item` that the pressed row shows. */
  lines: readonly [ShoppingLine, ...ShoppingLine[]];
  onClose: () => void;
};

export function LineSheet({ item, lines, onClose }: LineSheetProps) {
  const [line] = lines;
  const { setBoughtPacks, setLinePack, takeFromReserve } = useActions();
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const formatSize = useDecimalInputFormat();
  const formatPrice = useMoneyInputFormat();
  const requestRemoval = useRemoveLines(onClose);
  const form = useForm({
    resolver: zodResolver(packFormSchema),
    defaultValues: {
      packSize: formatSize(line.packSize),
      packPrice: hasPrice(line) ? formatPrice(line.packPrice) : '',
    },
  });
  const { isDirty } = useFormState({ control: form.control });

  const [savePack, isSaving] = useBusyAction(() =>
    form.handleSubmit(async pack => {
      const lineKeys = lines
        .filter(other => hasSamePack(other, line))
        .map(getLineKey);
      if (!isDirty || (await setLinePack(lineKeys, pack))) onClose();
    })(),
  );
  const [chooseReserve] = useBusyAction(async () => {
    if (await takeFromReserve(getLineKey(line))) onClose();
  });

  return (
    <EditorSheet
      title={line.name}
      caption={formatItemPacks(lines)}
      isDirty={isDirty}
      isSaving={isSaving}
      onSave={savePack}
      removeLabel={t`Remove from list`}
      onRemove={() => requestRemoval(line.name, lines.map(getLineKey))}
      onClose={onClose}
    >
      <RowGroup>
        {lines.map(groupLine => (
          <ListRow
            key={groupLine.group}
            title={getSectionTitle(groupLine.group)}
            caption={formatLineCost(groupLine, household.currency)}
            control={
              <PackStepper
                line={groupLine}
                onChange={packCount =>
                  void setBoughtPacks(getLineKey(groupLine), packCount)
                }
              />
            }
          />
        ))}
      </RowGroup>
      <PackFields
        form={form}
        item={item}
        unit={line.unit}
        onSubmit={savePack}
      />
      {canTakeFromReserve(line, item, household, today) && (
        <Button
          variant="secondary"
          size="compact"
          label={t`Take from reserve instead`}
          onPress={chooseReserve}
        />
      )}
    </EditorSheet>
  );
}
