import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function Route(): ReactNode {
  return <Redirect href="/" />;
}
