import type { Storage } from '@approval/client';
import type { MMKV } from 'react-native-mmkv';

export function asStorage(mmkv: MMKV): Storage {
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
  };
}
