export * from './actions';
export * from './data-table';
export * from './form';
export * from './page';
export * from './theme';
