export type ReminderPermissionStatus = 'granted' | 'denied' | 'notDetermined';

export type WeeklyReminder = {
  /** The first occurrence. It must be in the future. */
  firstDate: Date;
  title: string;
  body: string;
};

export interface ReminderService {
  /** Android reports `denied` before the first request, so request before explaining a denial. */
  getPermissionStatus(): Promise<ReminderPermissionStatus>;
  requestPermission(): Promise<ReminderPermissionStatus>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleWeeklyReminder(reminder: WeeklyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  /**
   * Calls `listener` when the reminder is tapped. A tap with no subscriber, such as
   * the one that launched the app, goes to the next subscriber. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: () => void): () => void;
}
