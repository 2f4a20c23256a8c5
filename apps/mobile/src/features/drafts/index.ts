export { ApprovalsScreen } from './approvals-screen';
export { DraftScreen } from './draft-screen';
export { EditScreen } from './edit-screen';
export { MarkdownView } from './markdown-view';
export { NoteSheet, NoteView } from './research-panel';
export { useDecisionToasts } from './use-decision-toasts';
export { usePendingCount } from './use-pending';
