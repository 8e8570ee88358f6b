import { createTapEmitter } from '../../services/reminders/createTapEmitter';
import type {
  ReminderPermissionStatus,
  ReminderService,
  WeeklyReminder,
} from '../../services/reminders/ReminderService';

export class FakeReminders implements ReminderService {
  permissionStatus: ReminderPermissionStatus = 'notDetermined';
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied' = 'granted';
  scheduledReminder: WeeklyReminder | null = null;
  settingsOpenCount = 0;
  private tapEmitter = createTapEmitter();

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    if (this.permissionStatus === 'notDetermined') {
      this.permissionStatus = this.promptResult;
    }
    return this.permissionStatus;
  }

  async scheduleWeeklyReminder(reminder: WeeklyReminder) {
    this.scheduledReminder = reminder;
  }

  async cancelReminder() {
    this.scheduledReminder = null;
  }

  async openNotificationSettings() {
    this.settingsOpenCount += 1;
  }

  subscribeToTaps(listener: () => void) {
    return this.tapEmitter.subscribeToTaps(listener);
  }

  simulateTap() {
    this.tapEmitter.emitTap();
  }
}
