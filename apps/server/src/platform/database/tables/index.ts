import type { AccountTables } from './account.ts';
import type { AgentTables } from './agent.ts';
import type { ChangeTables } from './change.ts';
import type { CrmTables } from './crm.ts';
import type { DraftTables } from './draft.ts';
import type { IntegrationTables } from './integration.ts';
import type { MailTables } from './mail.ts';
import type { MailboxTables } from './mailbox.ts';
import type { NotificationTables } from './notification.ts';
import type { OutreachTables } from './outreach.ts';
import type { SendingTables } from './sending.ts';
import type { SignInTables } from './sign-in.ts';

export type Tables = AccountTables &
  CrmTables &
  MailboxTables &
  AgentTables &
  DraftTables &
  MailTables &
  ChangeTables &
  SignInTables &
  SendingTables &
  OutreachTables &
  IntegrationTables &
  NotificationTables;
