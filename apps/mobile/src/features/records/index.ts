export { NoteForm } from './note-form';
export { type Link, RecordPicker } from './record-picker';
export { entityOptions, formatAmount, RecordRow, UnsyncedPill } from './record-row';
export { useSearch } from './use-search';
