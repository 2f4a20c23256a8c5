import type { Device, Storage } from '@approval/client';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { asStorage } from './mmkv-storage';

/** A decision is submitted as the phone locks, so the tokens must stay readable then. */
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function encryptionKey(): string {
  const stored = SecureStore.getItem('storage-key', keychain);
  if (stored) return stored;
  // AES-256 takes 32 bytes, which is what 24 come to in base64.
  const key = btoa(String.fromCharCode(...getRandomBytes(24)));
  SecureStore.setItem('storage-key', key, keychain);
  return key;
}

export const storage: Storage = asStorage(
  createMMKV({ id: 'approvals', encryptionKey: encryptionKey(), encryptionType: 'AES-256' }),
);

export const vault: Device['vault'] = {
  get: () => SecureStore.getItemAsync('tokens', keychain),
  set: (value) =>
    value === null
      ? SecureStore.deleteItemAsync('tokens', keychain)
      : SecureStore.setItemAsync('tokens', value, keychain),
};
