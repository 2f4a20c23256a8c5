export const outreach = `select 1`;
