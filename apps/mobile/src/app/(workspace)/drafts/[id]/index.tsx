import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DraftScreen } from '@/features/drafts';

export default function Route(): ReactNode {
  return <DraftScreen {...useLocalSearchParams<{ id: string }>()} />;
}
