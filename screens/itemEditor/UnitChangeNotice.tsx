import Scale from 'lucide-react-native/icons/scale';
import { Notice } from '../../components/Notice';
import { inflectUnit } from '../../i18n/numbers';
import type { UnitChangeResult } from './ItemFormController';

type UnitChangeNoticeProps = { result: UnitChangeResult; unit: string };

export function UnitChangeNotice({ result, unit }: UnitChangeNoticeProps) {
  const pluralUnit = inflectUnit(0, unit);
  const text = {
    converted: `The amounts were converted to ${pluralUnit}.`,
    rounded: `Some are very small in ${pluralUnit} and had to be rounded.`,
    unconverted: `Pack size, weekly use and stock now count in ${pluralUnit}.`,
  }[result];
  const needsCheck = result !== 'converted';
  return (
    <Notice
      announced
      icon={Scale}
      tone={needsCheck ? 'warning' : 'neutral'}
      title={needsCheck ? 'Check the amounts' : undefined}
      text={text}
    />
  );
}
