import { t } from '@lingui/core/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { formatFullDate } from '../../i18n/dates';
import {
  listDateInterpretations,
  listNumberInterpretations,
} from '../../domain/spreadsheet/cells/interpretations';
import type {
  SpreadsheetOptions,
  SpreadsheetQuestion,
} from '../../domain/spreadsheet/types';
import { useDecimalInputFormat } from '../../hooks/useDecimalInputFormat';
import { joinCaptions, joinLabels } from '../../i18n/lists';
import { formatWithUnit } from '../../i18n/numbers';
import { formatPosition } from './rowMessages';

type QuestionCardProps = {
  question: SpreadsheetQuestion;
  options: SpreadsheetOptions;
  onAnswer: (answer: SpreadsheetOptions) => void;
};

type Choice = { title: string; caption: string; answer: SpreadsheetOptions };

const getCalorieChoices = (): Choice[] => [
  {
    title: t`One can, bag or other unit`,
    caption: t`The unit that the row counts`,
    answer: { calorieBasis: 'unit' },
  },
  {
    title: formatWithUnit(100, 'g'),
    caption: t`As on most labels outside the US`,
    answer: { calorieBasis: '100 g' as const },
  },
  {
    title: t`One serving`,
    caption: t`Used only with a Servings column`,
    answer: { calorieBasis: 'serving' },
  },
  {
    title: t`The whole row`,
    caption: t`All of that stock together`,
    answer: { calorieBasis: 'total' },
  },
];

const getWeightChoices = (): Choice[] => [
  {
    title: t`One can, bag or other unit`,
    caption: t`Each one holds this much`,
    answer: { weightBasis: 'container' },
  },
  {
    title: t`One case`,
    caption: t`For rows that count cases`,
    answer: { weightBasis: 'case' },
  },
  {
    title: t`The whole row`,
    caption: t`All of that stock together`,
    answer: { weightBasis: 'total' },
  },
];

function formatQuestion({ id, value }: SpreadsheetQuestion): string {
  switch (id) {
    case 'dateOrder':
      return t`Which date is “${value}”?`;
    case 'decimalSeparator':
      return t`Which number is “${value}”?`;
    case 'calorieBasis':
      return t`What are the calories “${value}” for?`;
    case 'weightBasis':
      return t`What is the amount “${value}” for?`;
  }
}

function useChoices({ id, value }: SpreadsheetQuestion): Choice[] {
  // A grouped number would look like the ambiguous cell.
  const formatUngrouped = useDecimalInputFormat();
  if (id === 'calorieBasis') return getCalorieChoices();
  if (id === 'weightBasis') return getWeightChoices();
  if (id === 'dateOrder') {
    return listDateInterpretations(value).map(({ dateOrder, date }) => ({
      title: formatFullDate(date),
      caption: dateOrder === 'day-first' ? t`Day first` : t`Month first`,
      answer: { dateOrder },
    }));
  }
  return listNumberInterpretations(value).map(
    ({ decimalSeparator, number }) => ({
      title: formatUngrouped(number),
      caption:
        decimalSeparator === ','
          ? t`Decimals follow a comma`
          : t`Decimals follow a point`,
      answer: { decimalSeparator },
    }),
  );
}

export function QuestionCard({
  question,
  options,
  onAnswer,
}: QuestionCardProps) {
  const { id } = question;
  const choices = useChoices(question);
  const title = formatQuestion(question);
  return (
    <RowGroup>
      <View className="pt-3">
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {joinCaptions([
            formatPosition(question),
            t`Others like it are read the same way.`,
          ])}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ answer, ...choiceText }) => {
          const isChecked = answer[id] === options[id];
          return (
            <ListRow
              key={answer[id]}
              role="radio"
              aria-label={joinLabels([choiceText.title, choiceText.caption])}
              aria-checked={isChecked}
              leading={
                <Icon
                  icon={isChecked ? CircleCheck : Circle}
                  color={isChecked ? 'primary' : 'textSecondary'}
                  size={26}
                />
              }
              onPress={() => onAnswer(answer)}
              {...choiceText}
            />
          );
        })}
      </View>
    </RowGroup>
  );
}
