export { CrmScreen } from './crm-screen';
export { RecordForm } from './record-form';
export { RecordScreen } from './record-screen';
