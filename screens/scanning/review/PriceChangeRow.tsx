import { SwitchRow } from '../../../components/SwitchRow';
import { formatMoney } from '../../../i18n/numbers';
import { hasPrice } from '../../../domain/items/item';
import type { PriceChange } from '../../../domain/receipt/reviewLines';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectCurrency } from '../../../store/selectors/records';
import type { ReceiptReview } from './useReceiptReview';

type PriceChangeRowProps = {
  title: string;
  change: PriceChange;
  review: ReceiptReview;
};

export function PriceChangeRow({ title, change, review }: PriceChangeRowProps) {
  const currency = useAppSelector(selectCurrency);
  const { item, price } = change;
  const newPrice = `${formatMoney(price, currency)} a pack`;
  const caption = hasPrice(item)
    ? `${newPrice}, was ${formatMoney(item.packPrice, currency)}`
    : `${newPrice}, had no price`;
  return (
    <SwitchRow
      title={title}
      caption={caption}
      checked={review.isPriceAccepted(change)}
      onChange={isAccepted => review.setPricesAccepted([change], isAccepted)}
    />
  );
}
