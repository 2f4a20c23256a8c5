import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AgentScreen } from '@/features/agents';

export default function Route(): ReactNode {
  return <AgentScreen {...useLocalSearchParams<{ id: string }>()} />;
}
