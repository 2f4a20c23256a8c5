import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ConversationScreen } from '@/features/agents';

export default function Route(): ReactNode {
  return <ConversationScreen {...useLocalSearchParams<{ id: string }>()} />;
}
