export * from './contract.ts';
export * from './custom-fields.ts';
export * from './fold.ts';
export * from './record.ts';
export * from './typed-number.ts';
