import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../theme/layout';
import { describeFileProblem, type FileProblem } from './fileProblems';
import { useUndoImport } from './useUndoImport';

const POINTS = [
  {
    icon: FileSpreadsheet,
    title: 'Excel or CSV',
    caption:
      'Use your workbook as it is. From Numbers or Google Sheets, export it for Excel (.xlsx).',
  },
  {
    icon: Columns3,
    title: 'Keep your own columns',
    caption:
      'Names are enough. Putby also reads quantities, sizes, locations, dates, prices and calories.',
  },
  {
    icon: Eye,
    title: 'Check it first',
    caption: 'You can change or leave out any item before it’s saved.',
  },
];

type IntroductionStepProps = {
  problem?: FileProblem;
  isPicking: boolean;
  onPickFile: () => void;
};

export function IntroductionStep({
  problem,
  isPicking,
  onPickFile,
}: IntroductionStepProps) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const undoImport = useUndoImport();
  return (
    <StackScreen
      // Remounting scrolls to the top, where the problem is shown.
      key={problem}
      header={
        <StackHeader title="Import spreadsheet" onBack={navigation.goBack} />
      }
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
          {...describeFileProblem(problem)}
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
      {undoImport && (
        <Button
          label="Undo the last import"
          variant="text"
          icon={Undo2}
          onPress={undoImport}
        />
      )}
    </StackScreen>
  );
}
