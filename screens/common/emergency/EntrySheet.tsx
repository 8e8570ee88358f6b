import { msg, t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SheetModal } from '../../../components/SheetModal';
import type { EntrySummary } from '../../../domain/emergency/emergencyBreakdown';
import { formatFullDate } from '../../../i18n/dates';
import { formatNumber } from '../../../i18n/numbers';
import { useToast } from '../../../components/toast/useToast';
import { useActions } from '../../../hooks/useActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { joinCaptions } from '../../../i18n/lists';
import { createUndoAction } from '../createUndoAction';
import { formatEntryDays, formatServings, TYPE_LABELS } from './labels';
import { useConsumeUnit } from './useConsumeUnit';

const EXPIRY_ROWS = {
  inDate: { title: msg`Expires`, valueColor: 'textPrimary' },
  expiringSoon: { title: msg`Expires soon`, valueColor: 'warning' },
  expired: { title: msg`Expired`, valueColor: 'danger' },
} as const;

type EntrySheetProps = { summary: EntrySummary; onClose: () => void };

export function EntrySheet({ summary, onClose }: EntrySheetProps) {
  const { entry, days, status } = summary;
  const navigation = useAppNavigation();
  const actions = useActions();
  const toast = useToast();
  const consumeUnit = useConsumeUnit();
  const [consumeAndClose] = useBusyAction(() => {
    onClose();
    return consumeUnit(entry);
  });

  const [discardAndClose] = useBusyAction(async () => {
    onClose();
    if (!(await actions.deleteEmergencyItem(entry.id))) return;
    toast.showSuccess(
      t`${{ name: entry.name }} discarded`,
      createUndoAction(() => actions.restoreEmergencyItem(entry)),
    );
  });

  function openEditor() {
    onClose();
    navigation.navigate('EmergencyEditor', { emergencyItemId: entry.id });
  }

  return (
    <SheetModal
      title={entry.name}
      caption={joinCaptions([
        t(TYPE_LABELS[entry.type]),
        formatServings(entry),
      ])}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow title={t`Units left`} value={formatNumber(entry.units)} />
        <ListRow
          title={t`Feeds your household`}
          value={status === 'expired' ? t`Not counted` : formatEntryDays(days)}
        />
        <ListRow
          title={t(EXPIRY_ROWS[status].title)}
          valueColor={EXPIRY_ROWS[status].valueColor}
          value={entry.expires ? formatFullDate(entry.expires) : t`No date`}
        />
      </RowGroup>
      {status === 'expired' ? (
        <ButtonRow>
          <Button
            label={t({ message: 'Discard', context: 'throw food away' })}
            variant="secondary"
            icon={Trash}
            onPress={discardAndClose}
          />
          <Button
            label={t({ message: 'Replace', context: 'renew expired food' })}
            icon={RefreshCw}
            onPress={openEditor}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            label={t`Edit`}
            variant="secondary"
            icon={Pencil}
            onPress={openEditor}
          />
          <Button
            label={t`Used one`}
            icon={Utensils}
            onPress={consumeAndClose}
          />
        </ButtonRow>
      )}
    </SheetModal>
  );
}
