import { readJson } from '@approval/client';
import { create } from 'zustand';
import { storage } from './storage';

export type Preferences = {
  drafts: boolean;
  replies: boolean;
  reminders: boolean;
  approveAndNext: boolean;
  onlyMine: boolean;
};

const defaults: Preferences = {
  drafts: true,
  replies: true,
  reminders: true,
  approveAndNext: false,
  onlyMine: false,
};

export const usePreferences = create<Preferences>(() => ({
  ...defaults,
  ...readJson<Preferences>(storage, 'preferences'),
}));
usePreferences.subscribe((preferences) => storage.set('preferences', JSON.stringify(preferences)));
