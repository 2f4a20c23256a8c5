export const sending = `select 1`;
