export { askPermission, usePermission } from './permission';
export { usePush } from './use-push';
