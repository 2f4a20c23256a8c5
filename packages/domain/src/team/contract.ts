import * as z from 'zod';
import { admin, call, Empty, Id, InWorkspace, member, pageOf, paging } from '../api/index.ts';
import { Role } from '../workspaces/index.ts';

export const Member = z.object({ userId: Id, email: z.string(), displayName: z.string(), role: Role });
export type Member = z.infer<typeof Member>;

export const teamContract = {
  list: call(member(), 'The members of a workspace').input(InWorkspace.extend(paging)).output(pageOf(Member)),
  setRole: call(admin(), 'Change a role; the last admin stays one')
    .input(InWorkspace.extend({ userId: Id, role: Role }))
    .output(Member),
  remove: call(admin(), 'Remove a member; their records and tasks go to `reassignTo`, or to the caller')
    .input(InWorkspace.extend({ userId: Id, reassignTo: Id.optional() }))
    .output(Empty),
};
