import { EVENT_EMITTER_METHODS } from './eventEmitter.mjs';

const AUTHORIZATION_STATUS = { notDetermined: -1, denied: 0, authorized: 1 };
const PRESS_EVENT_TYPE = 1;
const IOS_EVENT_DELAY_MS = 1000;
const EVENT_NAME = 'app.notifee.notification-event';

/** @notifee/react-native */
export class NotifeeStub {
  /** The user's answer to the permission prompt. */
  isPermissionGranted = true;
  /** Maps each notification id to its `{ notification, trigger }`. */
  scheduled = new Map();
  #hasPrompted = false;
  #launchTap = null;
  #device;

  constructor(device) {
    this.#device = device;
  }

  /** Taps a scheduled notification while the app is in the foreground. */
  async pressNotification(id) {
    this.#emitTap(this.#createTap(id));
    await this.#device.settle(2 * IOS_EVENT_DELAY_MS);
  }

  /** Kills the app, then starts it with a tap on a scheduled notification. */
  async launchFromNotification(id) {
    this.#launchTap = this.#createTap(id);
    this.#device.startProcess();
    await this.#device.settle(2 * IOS_EVENT_DELAY_MS);
  }

  install(runtime) {
    const launchTap = this.#launchTap;
    this.#launchTap = null;
    const pendingTaps = launchTap ? [launchTap] : [];
    const cancelNotification = async id => void this.scheduled.delete(id);
    const iosMembers = {
      cancelNotification,
      cancelTriggerNotification: cancelNotification,
      // iOS queues events until the first listener is added. Android may emit none.
      addListener: () =>
        pendingTaps.splice(0).forEach(tap => this.#emitTap(tap)),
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
      getInitialNotification: async () => launchTap,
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

  #createTap(id) {
    const { notification } = this.scheduled.get(id);
    return { notification, pressAction: { id: 'default' } };
  }

  #emitTap(detail) {
    const { runtime, isIos } = this.#device;
    runtime.scheduleTask(
      () =>
        runtime.emitDeviceEvent(EVENT_NAME, { type: PRESS_EVENT_TYPE, detail }),
      isIos ? IOS_EVENT_DELAY_MS : 0,
    );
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
