import type { Device, Storage } from '@approval/client';
import { createMMKV } from 'react-native-mmkv';
import { asStorage } from './mmkv-storage';

export const storage: Storage = asStorage(createMMKV({ id: 'approvals' }));

export const vault: Device['vault'] = null;
