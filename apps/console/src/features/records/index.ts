export { EntitySelect, entityNames, RecordsPage } from './records-page';
