import { t } from '@lingui/core/macro';
import Scale from 'lucide-react-native/icons/scale';
import { Notice } from '../../components/Notice';
import type { UnitChangeResult } from '../../domain/items/QuantityEntries';
import { getPluralUnit } from '../../i18n/labels';

type UnitChangeNoticeProps = { result: UnitChangeResult; unit: string };

export function UnitChangeNotice({ result, unit }: UnitChangeNoticeProps) {
  const pluralUnit = getPluralUnit(unit);
  const text = {
    converted: t`The amounts were converted to ${pluralUnit}.`,
    rounded: t`Some are too small to count in ${pluralUnit}. Choose a smaller unit, or type them yourself.`,
    kept: t`The numbers you typed now count in ${pluralUnit}.`,
    unconverted: t`Enter the pack size in ${pluralUnit}, and the other amounts will follow it.`,
  }[result];
  const needsCheck = result !== 'converted';
  return (
    <Notice
      announced
      icon={Scale}
      tone={needsCheck ? 'warning' : 'neutral'}
      title={needsCheck ? t`Check the amounts` : undefined}
      text={text}
    />
  );
}
