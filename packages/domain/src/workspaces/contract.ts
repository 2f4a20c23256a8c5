import * as z from 'zod';
import {
  admin,
  anyone,
  ById,
  call,
  Email,
  Empty,
  InWorkspace,
  member,
  pageOf,
  paging,
  signedIn,
} from '../api/index.ts';
import { DisplayName, Password, SignedIn, sessionOptions } from '../auth/index.ts';
import { Counts, Invite, Role, Workspace, WorkspaceSettings } from './workspace.ts';

const InviteToken = z.string().min(1).max(500);

export const workspacesContract = {
  list: call(signedIn, 'Your workspaces').input(Empty).output(pageOf(Workspace)),
  get: call(member(), 'One workspace').input(InWorkspace).output(Workspace),
  counts: call(member(), 'The numbers on the badges').input(InWorkspace).output(Counts),
  create: call(signedIn, 'Create a workspace (the first account and admins only)')
    .input(WorkspaceSettings)
    .output(Workspace),
  update: call(admin(), 'Change settings; a new postal address returns approved drafts for approval')
    .input(InWorkspace.extend(WorkspaceSettings.partial().shape))
    .output(Workspace.extend({ returnedDrafts: z.int() })),
};

export const invitesContract = {
  create: call(admin(), 'Invite someone by link, and by email if asked')
    .input(InWorkspace.extend({ email: Email, role: Role, sendEmail: z.boolean().optional() }))
    .output(Invite.extend({ token: z.string(), emailed: z.boolean() })),
  list: call(admin(), 'Open invites').input(InWorkspace.extend(paging)).output(pageOf(Invite)),
  revoke: call(admin('invite'), 'Withdraw an invite').input(ById).output(Empty),
  preview: call(anyone, 'What an invite is for')
    .input(z.object({ token: InviteToken }))
    .output(z.object({ workspaceName: z.string(), email: z.string(), role: Role, hasAccount: z.boolean() })),
  accept: call(anyone, 'Accept an invite; an existing account needs its own password or session')
    .input(
      z.object({
        token: InviteToken,
        displayName: DisplayName.optional(),
        password: Password.optional(),
        ...sessionOptions,
      }),
    )
    .output(SignedIn),
};
