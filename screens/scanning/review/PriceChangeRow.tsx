import { t } from '@lingui/core/macro';
import { Badge } from '../../../components/Badge';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatMoney } from '../../../i18n/numbers';
import { hasPrice } from '../../../domain/items/item';
import type { PriceChange } from '../../../domain/receipt/review/reviewLines';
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
  const newPrice = formatMoney(price, currency);
  const caption = hasPrice(item)
    ? t`${newPrice} a pack, was ${{ oldPrice: formatMoney(item.packPrice, currency) }}`
    : t`${newPrice} a pack, had no price`;
  return (
    <SwitchRow
      title={title}
      caption={caption}
      badge={
        change.isUnusual && <Badge label={t`Far from usual`} tone="warning" />
      }
      checked={review.isPriceAccepted(change)}
      onChange={isAccepted => review.setPricesAccepted([change], isAccepted)}
    />
  );
}
