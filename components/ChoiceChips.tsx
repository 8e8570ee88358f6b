import { clsx } from 'clsx';
import { View } from 'react-native';
import { useIsLargeText } from '../theme/layout';
import { SHADOWS } from '../theme/shadows';
import type { ChoiceProps, ChoiceValue } from './choice';
import { RadioOption } from './RadioOption';
import { Text } from './Text';

/** Round single-choice chips. Seven short labels fit one line at 320 pt; longer labels wrap. */
export function ChoiceChips<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="-mx-[3px] flex-row flex-wrap gap-y-1.5"
    >
      {options.map(option => (
        <RadioOption
          key={option.value}
          option={option}
          checked={option.value === value}
          onSelect={onChange}
          className="max-w-full grow px-[3px]"
        >
          <View
            className={clsx(
              'min-w-[34px] grow items-center justify-center rounded-full',
              isLargeText ? 'px-4' : 'px-1',
              option.value === value ? 'bg-primary' : 'bg-surface',
            )}
            style={SHADOWS.resting}
          >
            <Text
              variant="smallStrong"
              color={option.value === value ? 'onPrimary' : 'textPrimary'}
            >
              {option.label}
            </Text>
          </View>
        </RadioOption>
      ))}
    </View>
  );
}
