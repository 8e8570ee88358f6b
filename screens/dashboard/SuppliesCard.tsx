import { t } from '@lingui/core/macro';
import SprayCan from 'lucide-react-native/icons/spray-can';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { formatDuration, formatPercent } from '../../i18n/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectSuppliesSummary } from './selectors';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';

export function SuppliesCard() {
  const navigation = useAppNavigation();
  const { progress, everydayWeeks } = useFocusedSelector(selectSuppliesSummary);
  const value = formatPercent(progress);
  const caption =
    progress === null
      ? t`No reserve goal yet`
      : t`${{ duration: formatDuration(everydayWeeks) }} on hand`;
  return (
    <RowGroup>
      <ListRow
        aria-label={joinLabels([t`Supplies reserve`, caption, value])}
        title={t`Supplies reserve`}
        caption={caption}
        value={value}
        valueColor="primary"
        leading={<IconTile icon={SprayCan} tone="primary" />}
        onPress={() => navigation.navigate('Tabs', { screen: 'Supplies' })}
      >
        <ProgressBar progress={progress ?? 0} animationKey="supplies" />
      </ListRow>
    </RowGroup>
  );
}
