import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { rankCalorieSources } from '../../domain/nutrition/calorieSources';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { formatCategory } from '../../i18n/labels';
import { formatPercent } from '../../i18n/numbers';
import { selectItems } from '../../store/selectors/records';

const SEGMENT_CLASSES = [
  'bg-jar-yellow',
  'bg-jar-green',
  'bg-jar-orange',
  'bg-jar-blue',
  'bg-shelf',
];

const selectCalorieSources = createSelector([selectItems], rankCalorieSources);

/** Renders nothing while no calories are in stock. */
export function SourcesCard() {
  const sources = useFocusedSelector(selectCalorieSources);
  if (sources.length === 0) return null;
  return (
    <Card className="gap-3">
      <Text variant="section">{t`Where they come from`}</Text>
      <View className="h-3.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {sources.map(({ category, share }, index) => (
          <View
            key={category}
            className={`w-1 ${SEGMENT_CLASSES[index]}`}
            style={{ flexGrow: 100 * share }}
          />
        ))}
      </View>
      <View className="gap-1.5">
        {sources.map(({ category, share }, index) => (
          <View
            key={category}
            accessible
            className="flex-row items-center gap-2"
          >
            <View
              className={`h-2.5 w-2.5 rounded-full ${SEGMENT_CLASSES[index]}`}
            />
            <Text variant="caption" className="flex-1">
              {category === null
                ? t`Everything else`
                : formatCategory(category)}
            </Text>
            <Text variant="label">
              {formatPercent(Math.round(share * 100) / 100)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
