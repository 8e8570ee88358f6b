import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { CheckMark } from '../../components/Checkbox';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { CloseMethod } from '../../domain/weeks/closePlan';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLivesAlone } from '../../store/selectors/records';

export const getMethodTexts = (livesAlone: boolean) => ({
  usual: {
    title: livesAlone ? t`I shopped as usual` : t`We shopped as usual`,
    caption: t`You bought what you ate, and left the reserve alone.`,
  },
  stock: {
    title: livesAlone ? t`I lived on my stock` : t`We lived on our stock`,
    caption: t`Your use comes off the pantry, then the reserve.`,
  },
  away: {
    title: livesAlone ? t`I was away` : t`We were away`,
    caption: t`Nothing was used.`,
  },
});

type MethodPickerProps = {
  methods: readonly CloseMethod[];
  value: CloseMethod;
  onChange: (method: CloseMethod) => void;
};

export function MethodPicker({ methods, value, onChange }: MethodPickerProps) {
  const texts = getMethodTexts(useAppSelector(selectLivesAlone));
  return (
    <View role="radiogroup" aria-label={t`What happened`}>
      <RowGroup>
        {methods.map(method => (
          <ListRow
            key={method}
            {...texts[method]}
            role="radio"
            aria-checked={method === value}
            aria-label={texts[method].title}
            accessibilityHint={texts[method].caption}
            leading={<CheckMark checked={method === value} />}
            onPress={() => onChange(method)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
