import type { Entity } from '@approval/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordForm } from '@/features/crm';

export default function Route(): ReactNode {
  return <RecordForm {...useLocalSearchParams<{ entity: Entity }>()} record={null} />;
}
