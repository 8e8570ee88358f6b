import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import { Notice } from '../../../components/Notice';
import { floorRatio } from '../../../domain/common/decimal';
import { formatCount, formatPercent } from '../../../i18n/numbers';
import type { ShoppingList } from '../../../domain/shopping/shoppingLine';

type OutcomeNoticeProps = {
  outcome: NonNullable<ShoppingList['outcome']>;
  hasExtras: boolean;
};

export function OutcomeNotice({ outcome, hasExtras }: OutcomeNoticeProps) {
  const before = formatPercent(outcome.progressBefore);
  const after = formatPercent(outcome.progressAfter);
  const dayCount = floorRatio(outcome.addedReserveDays);

  if (!hasExtras) {
    return (
      <Notice
        prominent
        tone="accent"
        icon={ShoppingBasket}
        title="Pantry topped up"
        text={
          outcome.progressAfter === null
            ? 'Your stock is up to date'
            : `Your reserve stays at ${after} of its goal`
        }
      />
    );
  }
  return (
    <Notice
      prominent
      tone="primary"
      icon={Sprout}
      title={before === after ? 'Your reserve grew' : `${before} → ${after}`}
      text={
        dayCount > 0
          ? `This shop added ${formatCount(dayCount, 'day')} to your reserve`
          : 'Every pack brings your goal closer'
      }
    />
  );
}
