import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditScreen } from '@/features/drafts';

export default function Route(): ReactNode {
  return <EditScreen {...useLocalSearchParams<{ id: string }>()} />;
}
