import type { WebhookEvent } from '@approval/domain';
import type { Timestamp, WorkspaceRow } from './columns.ts';

export type IntegrationTables = {
  /** `secret` is encrypted. */
  webhooks: WorkspaceRow & {
    url: string;
    events: WebhookEvent[];
    secret: string;
    lastError: string | null;
    lastDeliveredAt: Timestamp | null;
    createdAt: Timestamp;
  };
  /** Written by triggers, and deleted once delivered or given up. */
  webhookDeliveries: {
    id: string;
    webhookId: string;
    type: WebhookEvent;
    data: object;
    at: string;
    attempts: number;
    dueAt: Timestamp;
  };
};
