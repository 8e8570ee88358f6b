import { View } from 'react-native';
import { CheckMark } from '../../components/Checkbox';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { CloseMethod } from '../../domain/weeks/closePlan';

const METHOD_TEXTS = {
  usual: {
    title: 'We shopped as usual',
    caption: 'You bought what you ate, and left the reserve alone.',
  },
  stock: {
    title: 'We lived on our stock',
    caption: 'Your use comes off the pantry, then the reserve.',
  },
  away: { title: 'We were away', caption: 'Nothing was used.' },
};

type MethodPickerProps = {
  methods: readonly CloseMethod[];
  value: CloseMethod;
  onChange: (method: CloseMethod) => void;
};

export function MethodPicker({ methods, value, onChange }: MethodPickerProps) {
  return (
    <View role="radiogroup" aria-label="What happened">
      <RowGroup>
        {methods.map(method => (
          <ListRow
            key={method}
            {...METHOD_TEXTS[method]}
            role="radio"
            aria-checked={method === value}
            aria-label={METHOD_TEXTS[method].title}
            accessibilityHint={METHOD_TEXTS[method].caption}
            leading={<CheckMark checked={method === value} />}
            onPress={() => onChange(method)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
