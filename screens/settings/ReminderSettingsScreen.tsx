import { t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectHousehold,
  selectPreferences,
} from '../../store/selectors/records';
import { useIsLargeText } from '../../theme/layout';
import { ReminderFields } from './ReminderFields';
import { useIsNotificationDenied } from './useIsNotificationDenied';

const DEFAULT_TIME = { hour: 9, minute: 0 };

function PermissionNotice() {
  const { reminders } = useServices();
  const { showError } = useToast();
  const openSettings = () =>
    void reminders
      .openNotificationSettings()
      .catch(() => showError(t`Open your phone’s settings and choose Putby.`));

  return (
    <>
      <Notice
        announced
        tone="warning"
        icon={BellOff}
        title={t`Notifications are off for Putby`}
        text={t`The reminder can’t reach you until you allow them in your phone’s settings.`}
      />
      <Button
        label={t`Open settings`}
        variant="secondary"
        onPress={openSettings}
      />
    </>
  );
}

export function ReminderSettingsScreen({
  navigation,
}: ScreenProps<'ReminderSettings'>) {
  const { updatePreferences } = useActions();
  const { reminders } = useServices();
  const { showError } = useToast();
  const isLargeText = useIsLargeText();
  const { reminder } = useAppSelector(selectPreferences);
  const { weekStartDay } = useAppSelector(selectHousehold);
  const [wasRefused, setWasRefused] = useState(false);
  const isDenied = useIsNotificationDenied(reminder !== null || wasRefused);

  async function enableReminder() {
    try {
      const isGranted = (await reminders.requestPermission()) === 'granted';
      setWasRefused(!isGranted);
      if (!isGranted) return;
      await updatePreferences({
        reminder: { weekDay: weekStartDay, ...DEFAULT_TIME },
      });
    } catch {
      showError(t`The reminder couldn’t be turned on. Try again.`);
    }
  }

  const [setEnabled] = useBusyAction((isEnabled: boolean) =>
    isEnabled ? enableReminder() : updatePreferences({ reminder: null }),
  );

  return (
    <StackScreen
      header={
        <StackHeader title={t`Weekly reminder`} onBack={navigation.goBack} />
      }
    >
      <RowGroup>
        <SwitchRow
          leading={!isLargeText && <IconTile icon={Bell} tone="primary" />}
          title={t`Remind me to shop`}
          checked={reminder !== null}
          onChange={setEnabled}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t`One notification a week, which opens your list.`}
      </Text>
      {isDenied && <PermissionNotice />}
      {reminder && (
        <ReminderFields
          reminder={reminder}
          onChange={changed => void updatePreferences({ reminder: changed })}
        />
      )}
    </StackScreen>
  );
}
