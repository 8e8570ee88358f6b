import { plural, t } from '@lingui/core/macro';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import { Notice } from '../../../components/Notice';
import { floorRatio } from '../../../domain/common/decimal';
import { formatPercent } from '../../../i18n/numbers';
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
        title={t`Pantry restocked`}
        text={
          outcome.progressAfter === null
            ? t`Your stock is up to date`
            : t`Your reserve stays at ${{ percent: after }} of its goal`
        }
      />
    );
  }
  return (
    <Notice
      prominent
      tone="primary"
      icon={Sprout}
      title={before === after ? t`Your reserve grew` : `${before} → ${after}`}
      text={
        dayCount > 0
          ? plural(dayCount, {
              one: `This trip added # day to your reserve`,
              other: `This trip added # days to your reserve`,
            })
          : t`Every pack brings your goal closer`
      }
    />
  );
}
