import { AppState } from 'react-native';
import { create } from 'zustand';
import { notifier } from '@/platform/notifications';
import type { Permission } from '@/platform/notifier';

export const usePermission = create<Permission | null>(() => null);

const adopt = (permission: Permission): void => usePermission.setState(permission, true);

// It is changed in the system's settings, so look again on each return.
void notifier.permission().then(adopt);
AppState.addEventListener('change', () => notifier.permission().then(adopt));

export async function askPermission(): Promise<void> {
  if (usePermission.getState() === 'undetermined') adopt(await notifier.requestPermission());
}
