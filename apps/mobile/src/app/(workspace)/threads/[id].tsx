import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ThreadScreen } from '@/features/mail';

export default function Route(): ReactNode {
  return <ThreadScreen {...useLocalSearchParams<{ id: string }>()} />;
}
