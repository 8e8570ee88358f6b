import { EVENT_EMITTER_METHODS } from './eventEmitter.mjs';

const AUTHORIZATION_STATUS = { notDetermined: -1, denied: 0, authorized: 1 };
const PRESS_EVENT_TYPE = 1;

/** @notifee/react-native */
export class NotifeeStub {
  /** The user's answer to the permission prompt. */
  isPermissionGranted = true;
  /** Maps each notification id to its `{ notification, trigger }`. */
  scheduled = new Map();
  #hasPrompted = false;
  #device;

  constructor(device) {
    this.#device = device;
  }

  /** Taps a scheduled notification while the app is in the foreground. */
  async pressNotification(id) {
    const { notification } = this.scheduled.get(id);
    this.#device.runtime.emitDeviceEvent('app.notifee.notification-event', {
      type: PRESS_EVENT_TYPE,
      detail: { notification, pressAction: { id: 'default' } },
    });
    await this.#device.settle();
  }

  install(runtime) {
    const cancelNotification = async id => void this.scheduled.delete(id);
    const iosMembers = {
      cancelNotification,
      cancelTriggerNotification: cancelNotification,
    };
    const androidMembers = {
      ANDROID_API_LEVEL: 36,
      createChannel: async () => {},
      isChannelBlocked: async () => false,
      cancelAllNotificationsWithIds: async ids =>
        ids.forEach(id => this.scheduled.delete(id)),
      openNotificationSettings: async () =>
        void this.#device.system.openedUrls.push('app-settings:'),
    };
    runtime.registerModule('NotifeeApiModule', {
      ...EVENT_EMITTER_METHODS,
      ...(this.#device.isIos ? iosMembers : androidMembers),
      getInitialNotification: async () => null,
      getNotificationSettings: async () => this.#getSettings(),
      requestPermission: async () => {
        this.#hasPrompted = true;
        return this.#getSettings();
      },
      createTriggerNotification: async (notification, trigger) => {
        this.scheduled.set(notification.id, { notification, trigger });
      },
    });
  }

  /** Android 13 and later report `denied` before the first prompt. */
  #getSettings() {
    const { notDetermined, denied, authorized } = AUTHORIZATION_STATUS;
    const initialStatus = this.#device.isIos ? notDetermined : denied;
    const answeredStatus = this.isPermissionGranted ? authorized : denied;
    return {
      authorizationStatus: this.#hasPrompted ? answeredStatus : initialStatus,
      [this.#device.platform]: {},
    };
  }
}
