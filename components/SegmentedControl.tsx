import { clsx } from 'clsx';
import { View } from 'react-native';
import { SHADOWS } from '../theme/shadows';
import type { ChoiceProps, ChoiceValue } from './choice';
import { RadioOption } from './RadioOption';
import { Text } from './Text';

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[22px] bg-surface-muted px-1"
    >
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <RadioOption
            key={option.value}
            option={option}
            checked={isChecked}
            onSelect={onChange}
            className="max-w-full grow py-1"
          >
            <View
              className={clsx(
                'grow justify-center rounded-[18px] px-2 py-1',
                isChecked && 'bg-surface-raised',
              )}
              style={isChecked && SHADOWS.resting}
            >
              <Text
                variant="control"
                color={isChecked ? 'textPrimary' : 'textSecondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </RadioOption>
        );
      })}
    </View>
  );
}
