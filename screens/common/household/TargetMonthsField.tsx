import { plural, t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { RadioOption } from '../../../components/RadioOption';
import { Text } from '../../../components/Text';
import {
  type Household,
  TARGET_MONTHS,
} from '../../../domain/household/household';
import { formatTimeSpan } from '../../../i18n/numbers';
import { useIsLargeText } from '../../../theme/layout';
import { SHADOWS } from '../../../theme/shadows';

const getCaptions = () => ({
  3: t`A good start`,
  6: t`Half a year`,
  12: t`A full year`,
});

type TargetMonthsFieldProps = {
  value: Household['targetMonths'];
  onChange: (targetMonths: Household['targetMonths']) => void;
};

export function TargetMonthsField({ value, onChange }: TargetMonthsFieldProps) {
  const isLargeText = useIsLargeText();
  const label = t`Reserve goal`;
  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className={clsx('gap-2', !isLargeText && 'flex-row')}
      >
        {TARGET_MONTHS.map(monthCount => {
          const isChecked = monthCount === value;
          const color = isChecked ? 'primary' : 'textPrimary';
          return (
            <RadioOption
              key={monthCount}
              option={{
                value: monthCount,
                label: formatTimeSpan(monthCount, 'month'),
              }}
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
                  {t({
                    message: plural(monthCount, {
                      one: 'month',
                      other: 'months',
                    }),
                    comment: 'The unit under a large number',
                  })}
                </Text>
                <Text
                  variant="small"
                  color="textSecondary"
                  className="text-center"
                >
                  {getCaptions()[monthCount]}
                </Text>
              </View>
            </RadioOption>
          );
        })}
      </View>
    </Field>
  );
}
