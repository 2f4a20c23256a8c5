import { PushTarget } from '@approval/domain';
import type { Notifier, Permission, Scheduled } from './notifier';

const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

/** Notifications need HTTPS, and on iOS the app on the home screen. */
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;
let timers: ReturnType<typeof setTimeout>[] = [];

const named = (permission: NotificationPermission): Permission =>
  permission === 'default' ? 'undetermined' : permission;

async function show({ title, body, at: _, ...data }: Scheduled): Promise<void> {
  await (await navigator.serviceWorker.ready).showNotification(title, {
    body,
    data,
    tag: data.path,
    icon: '/icon-192.png',
  });
}

export const notifier: Notifier = {
  permission: async () => (isSupported ? named(Notification.permission) : 'denied'),
  requestPermission: async () => (isSupported ? named(await Notification.requestPermission()) : 'denied'),
  /** A browser cannot schedule, so these fire only while the app is open. */
  async schedule(notifications) {
    timers.forEach(clearTimeout);
    timers = notifications
      .filter(({ at }) => at - Date.now() < LONGEST_TIMEOUT_MS)
      .map((notification) => setTimeout(show, notification.at - Date.now(), notification));
  },
  async pushTarget(applicationServerKey) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscription = await pushManager?.subscribe({ userVisibleOnly: true, applicationServerKey });
    return subscription ? PushTarget.parse({ service: 'web', ...subscription.toJSON() }) : null;
  },
  onOpen(open) {
    const follow = ({ data }: MessageEvent): void => open(data);
    navigator.serviceWorker?.addEventListener('message', follow);
    return () => navigator.serviceWorker?.removeEventListener('message', follow);
  },
};
