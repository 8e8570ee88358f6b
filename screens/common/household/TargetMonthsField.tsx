import { clsx } from 'clsx';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { RadioOption } from '../../../components/RadioOption';
import { Text } from '../../../components/Text';
import {
  type Household,
  TARGET_MONTHS,
} from '../../../domain/household/household';
import { useIsLargeText } from '../../../theme/layout';
import { SHADOWS } from '../../../theme/shadows';

const LABEL = 'Reserve goal';
const CAPTIONS = { 3: 'A good start', 6: 'Half a year', 12: 'A full year' };

type TargetMonthsFieldProps = {
  value: Household['targetMonths'];
  onChange: (targetMonths: Household['targetMonths']) => void;
};

export function TargetMonthsField({ value, onChange }: TargetMonthsFieldProps) {
  const isLargeText = useIsLargeText();
  return (
    <Field label={LABEL}>
      <View
        role="radiogroup"
        aria-label={LABEL}
        className={clsx('gap-2', !isLargeText && 'flex-row')}
      >
        {TARGET_MONTHS.map(monthCount => {
          const isChecked = monthCount === value;
          const color = isChecked ? 'primary' : 'textPrimary';
          return (
            <RadioOption
              key={monthCount}
              option={{ value: monthCount, label: `${monthCount} months` }}
              checked={isChecked}
              onSelect={onChange}
              className={clsx(!isLargeText && 'flex-1')}
            >
              <View
                className={clsx(
                  'grow items-center rounded-card border-2 px-1 pb-2.5 pt-1.5',
                  isChecked
                    ? 'border-primary bg-primary-subtle'
                    : 'border-surface bg-surface',
                )}
                style={SHADOWS.resting}
              >
                <Text variant="figureLarge" color={color}>
                  {monthCount}
                </Text>
                <Text variant="label" color={color}>
                  months
                </Text>
                <Text
                  variant="small"
                  color="textSecondary"
                  className="text-center"
                >
                  {CAPTIONS[monthCount]}
                </Text>
              </View>
            </RadioOption>
          );
        })}
      </View>
    </Field>
  );
}
