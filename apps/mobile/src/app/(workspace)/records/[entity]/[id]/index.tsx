import type { RecordRef } from '@approval/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordScreen } from '@/features/crm';

export default function Route(): ReactNode {
  return <RecordScreen {...useLocalSearchParams<RecordRef>()} />;
}
