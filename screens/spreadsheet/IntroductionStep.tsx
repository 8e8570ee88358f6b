import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../theme/layout';
import { FILE_PROBLEM_MESSAGES, type FileProblem } from './fileProblems';

const POINTS = [
  {
    icon: FileSpreadsheet,
    title: 'Save it as CSV',
    caption:
      'From Excel, Numbers or Google Sheets. Choose “CSV UTF-8” if it’s offered. TSV works too.',
  },
  {
    icon: Columns3,
    title: 'Keep your own columns',
    caption:
      'Names are enough. Putby also reads quantities like “2 cans”, dates, prices and weekly use.',
  },
  {
    icon: Eye,
    title: 'Check it first',
    caption: 'You’ll see every item before anything changes.',
  },
];

type IntroductionStepProps = {
  problem: FileProblem | null;
  isPicking: boolean;
  isReading: boolean;
  onPickFile: () => void;
};

export function IntroductionStep({
  problem,
  isPicking,
  isReading,
  onPickFile,
}: IntroductionStepProps) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const header = (
    <StackHeader title="Import spreadsheet" onBack={navigation.goBack} />
  );
  if (isReading) {
    return (
      <StackScreen header={header}>
        <LoadingState label="Reading your sheet…" />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      // Remounting scrolls to the top, where the problem is shown.
      key={problem}
      header={header}
      footer={
        <Button
          label={problem ? 'Choose another file' : 'Choose a file'}
          busy={isPicking}
          onPress={onPickFile}
        />
      }
    >
      {problem && (
        <Notice
          announced
          tone="danger"
          icon={CircleAlert}
          {...FILE_PROBLEM_MESSAGES[problem]}
        />
      )}
      <View className="gap-1.5 py-1">
        <Text variant="headline">Bring your own list</Text>
        <Text color="textSecondary">
          Add your food and supplies in one go, with one item on each row.
        </Text>
      </View>
      <RowGroup>
        {POINTS.map(({ icon, ...pointText }) => (
          <ListRow
            key={pointText.title}
            accessible
            leading={!isLargeText && <IconTile icon={icon} tone="primary" />}
            {...pointText}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
