export { AuditPage } from './audit-page';
export { TeamPage } from './team-page';
