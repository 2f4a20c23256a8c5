import type { Entity } from '@approval/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TaskForm } from '@/features/tasks';

export default function Route(): ReactNode {
  const { entity, recordId, name } = useLocalSearchParams<{
    entity?: Entity;
    recordId: string;
    name: string;
  }>();
  return <TaskForm task={null} related={entity ? { entity, id: recordId, name } : null} />;
}
