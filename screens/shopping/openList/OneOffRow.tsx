import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { Checkbox } from '../../../components/Checkbox';
import { ListRow } from '../../../components/ListRow';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { formatOneOffPrice } from '../../../i18n/shoppingList';
import { joinLabels } from '../../../i18n/lists';
import { selectCurrency } from '../../../store/selectors/records';
import type { EditTarget } from '../lineEditor/LineEditor';
import { useOneOffLine } from '../useLines';

type OneOffRowProps = { lineId: string; onEdit: (target: EditTarget) => void };

export const OneOffRow = memo(function OneOffRow({
  lineId,
  onEdit,
}: OneOffRowProps) {
  const { updateOneOffLine } = useActions();
  const currency = useAppSelector(selectCurrency);
  const line = useOneOffLine(lineId);
  if (!line) return null;

  return (
    <ListRow
      title={line.name}
      struckThrough={line.checked}
      valueCaption={formatOneOffPrice(line, currency)}
      accessibilityHint={t`Change the name or price, or remove from the list`}
      onPress={() => onEdit({ oneOffId: lineId })}
      leadingControl={
        <Checkbox
          label={joinLabels([line.name, t`One-off`])}
          checked={line.checked}
          onChange={checked => void updateOneOffLine(lineId, { checked })}
        />
      }
    />
  );
});
