export { ApprovalsScreen as default } from '@/features/drafts';
