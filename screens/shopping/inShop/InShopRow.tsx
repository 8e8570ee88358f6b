import { t } from '@lingui/core/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { CheckRow } from '../../../components/CheckRow';
import { IconButton } from '../../../components/IconButton';
import { isFromReserve } from '../../../domain/shopping/shoppingLine';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { formatMoney } from '../../../i18n/numbers';
import {
  formatExtraShare,
  formatShortItemPacks,
} from '../../../i18n/shoppingList';
import { selectCurrency } from '../../../store/selectors/records';
import { BuyInsteadButton } from '../BuyInsteadButton';
import type { EditTarget } from '../lineEditor/LineEditor';
import { useItemLines, useOneOffLine } from '../useLines';

type EditProps = { onEdit: (target: EditTarget) => void };

function EditButton({ name, onPress }: { name: string; onPress: () => void }) {
  return (
    <IconButton
      icon={Ellipsis}
      variant="plain"
      label={t`Change ${{ itemName: name }}`}
      onPress={onPress}
    />
  );
}

/** One item's lines as one checkbox, which is checked when all of them are. */
export const InShopRow = memo(function InShopRow({
  lineKeys,
  onEdit,
}: EditProps & { lineKeys: readonly string[] }) {
  const { setLineChecked } = useActions();
  const lines = useItemLines(lineKeys);
  const [line] = lines;
  if (!line) return null;

  const isChecked = lines.every(({ checked }) => checked);
  const packsText = formatShortItemPacks(lines);
  return (
    <CheckRow
      title={line.name}
      struckThrough={isChecked}
      caption={isFromReserve(line) ? packsText : formatExtraShare(lines)}
      value={isFromReserve(line) ? undefined : packsText}
      valueColor={isChecked ? 'textSecondary' : undefined}
      checked={isChecked}
      onChange={checked => void setLineChecked(lineKeys, checked)}
      control={
        isFromReserve(line) ? (
          <BuyInsteadButton line={line} />
        ) : (
          <EditButton name={line.name} onPress={() => onEdit({ lineKeys })} />
        )
      }
    />
  );
});

export const InShopOneOffRow = memo(function InShopOneOffRow({
  lineId,
  onEdit,
}: EditProps & { lineId: string }) {
  const { updateOneOffLine } = useActions();
  const currency = useAppSelector(selectCurrency);
  const line = useOneOffLine(lineId);
  if (!line) return null;

  return (
    <CheckRow
      title={line.name}
      struckThrough={line.checked}
      value={line.price > 0 ? formatMoney(line.price, currency) : undefined}
      valueColor="textSecondary"
      checked={line.checked}
      onChange={checked => void updateOneOffLine(lineId, { checked })}
      control={
        <EditButton
          name={line.name}
          onPress={() => onEdit({ oneOffId: lineId })}
        />
      }
    />
  );
});
