export const signIn = `
create table sign_in_codes (
  user_id uuid primary key references users on delete cascade,
  signature text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table rate_limits (
  key text primary key,
  hits integer not null,
  resets_at timestamptz not null
);
`;
