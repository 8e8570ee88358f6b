import { t } from '@lingui/core/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SettingsRow } from '../../../components/SettingsRow';
import type { Receipt } from '../../../domain/receipt/receipt';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { formatMoney } from '../../../i18n/numbers';
import { selectCurrency } from '../../../store/selectors/records';

function describeSumCheck(sumCheck: Receipt['sumCheck'], currency: string) {
  if (!sumCheck) {
    return {
      icon: CircleQuestionMark,
      tone: 'neutral',
      title: t`No total found`,
      caption: t`We couldn’t check the sum, so look over the counts.`,
    } as const;
  }
  const { unaccountedAmount } = sumCheck;
  const total = formatMoney(sumCheck.total, currency);
  if (unaccountedAmount === 0) {
    return {
      icon: CircleCheck,
      tone: 'primary',
      title: t({
        message: 'Adds up',
        comment: 'The lines of a receipt sum to its total',
      }),
      caption: t`The lines come to ${total}, as printed.`,
    } as const;
  }
  const amount = formatMoney(Math.abs(unaccountedAmount), currency);
  return {
    icon: TriangleAlert,
    tone: 'warning',
    ...(unaccountedAmount > 0
      ? {
          title: t`${amount} unaccounted for`,
          caption: t`The receipt says ${total}. A line may be missing or misread.`,
        }
      : {
          title: t`${amount} more than the total`,
          caption: t`The receipt says ${total}. A line may be doubled, or a discount missed.`,
        }),
  } as const;
}

export function SumCheckRow({ sumCheck }: Pick<Receipt, 'sumCheck'>) {
  const currency = useAppSelector(selectCurrency);
  const { icon, tone, ...text } = describeSumCheck(sumCheck, currency);
  return <SettingsRow icon={icon} tone={tone} {...text} />;
}
