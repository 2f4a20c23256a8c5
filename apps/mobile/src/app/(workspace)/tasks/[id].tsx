import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TaskScreen } from '@/features/tasks';

export default function Route(): ReactNode {
  return <TaskScreen {...useLocalSearchParams<{ id: string }>()} />;
}
