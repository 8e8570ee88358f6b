import { t } from '@lingui/core/macro';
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

const getPoints = () => [
  {
    icon: FileSpreadsheet,
    title: t`Excel or CSV`,
    caption: t`Use your workbook as it is. From Numbers or Google Sheets, export it for Excel (.xlsx).`,
  },
  {
    icon: Columns3,
    title: t`Keep your own columns`,
    caption: t`Names are enough. Putby also reads quantities, sizes, locations, dates, prices and calories.`,
  },
  {
    icon: Eye,
    title: t`Check it first`,
    caption: t`You can change or leave out any item before it’s saved.`,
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
        <StackHeader title={t`Import spreadsheet`} onBack={navigation.goBack} />
      }
      footer={
        <Button
          label={problem ? t`Choose another file` : t`Choose a file`}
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
        <Text variant="headline">{t`Bring your own list`}</Text>
        <Text color="textSecondary">
          {t`Add your food and supplies all at once, with one item on each row.`}
        </Text>
      </View>
      <RowGroup>
        {getPoints().map(({ icon, ...pointText }) => (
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
          label={t`Undo the last import`}
          variant="text"
          icon={Undo2}
          onPress={undoImport}
        />
      )}
    </StackScreen>
  );
}
