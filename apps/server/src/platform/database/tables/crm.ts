import type {
  Activity,
  BlockReason,
  CustomValue,
  Entity,
  FieldType,
  News,
  Task,
  TaskType,
} from '@approval/domain';
import type { Generated } from 'kysely';
import type { JsonWithDefault, Timestamp, WorkspaceRow } from './columns.ts';

type Editable = WorkspaceRow & {
  /** When each field was last edited, for last-write-wins. Custom fields are `custom.<key>`. */
  editedAt: JsonWithDefault<Record<string, string>>;
  deletedAt: Timestamp | null;
};

type RecordColumns = Editable & {
  name: string;
  foldedName: string;
  ownerId: string;
  custom: JsonWithDefault<Record<string, CustomValue>>;
  createdAt: Timestamp;
};

export type CrmTables = {
  companies: RecordColumns & { domain: string | null };
  contacts: RecordColumns & {
    email: string | null;
    phone: string | null;
    title: string | null;
    timeZone: string | null;
    companyId: string | null;
    /** Goes up with each reply or teammate's own email. A draft that has seen fewer is stale. */
    newsCount: Generated<number>;
    lastNews: News | null;
    lastRepliedAt: Timestamp | null;
  };
  deals: RecordColumns & {
    amount: number | null;
    currency: string | null;
    stage: string;
    companyId: string | null;
    contactId: string | null;
  };
  fieldDefinitions: WorkspaceRow & {
    entity: Entity;
    key: string;
    label: string;
    type: FieldType;
    options: string[] | null;
    required: Generated<boolean>;
    order: number;
  };
  activities: WorkspaceRow & {
    recordType: Entity;
    recordId: string;
    kind: Activity['kind'];
    summary: string;
    actorId: string | null;
    at: Timestamp;
  };
  tasks: Editable & {
    assigneeId: string;
    type: TaskType;
    title: string;
    relatedType: Entity | null;
    relatedId: string | null;
    dueAt: Timestamp;
    reminderMinutes: Task['reminderMinutes'];
    notes: string | null;
    done: Generated<boolean>;
    doneAt: Timestamp | null;
  };
  /** `value` is a lower-case address or domain. */
  doNotContact: { workspaceId: string; value: string; reason: BlockReason; createdAt: Timestamp };
};
