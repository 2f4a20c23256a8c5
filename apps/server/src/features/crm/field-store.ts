import type { FieldDefinition } from '@approval/domain';
import type { Db } from '#platform/database/db.ts';

export function listFields(db: Db, workspaceId: string): Promise<FieldDefinition[]> {
  return db
    .selectFrom('fieldDefinitions')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('entity')
    .orderBy('order')
    .orderBy('id')
    .execute();
}
