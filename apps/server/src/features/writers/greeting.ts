const HONORIFIC = /^(mr|mrs|ms|mx|miss|dr|prof|sir|dame)\.?$/i;
const PLAIN_NAME = /^\p{L}[\p{L}\p{M}'’-]+$/u;
const CREDENTIAL = /^(jr|sr|ii|iii|phd|md|mba|cpa|esq)\b/i;

/** Greets by first name only when it is plain which word that is. */
export function greeting(fullName: string, hello: 'Hi' | 'Dear'): string {
  const [beforeComma = '', afterComma = ''] = fullName.split(',').map((part) => part.trim());
  const surnameFirst = afterComma !== '' && !beforeComma.includes(' ') && !CREDENTIAL.test(afterComma);
  const words = (surnameFirst ? afterComma : beforeComma).split(/\s+/);
  const names = words.filter((word) => !HONORIFIC.test(word));
  const onlySurname = !surnameFirst && names.length === 1 && words.length > 1;

  const [first = ''] = names;
  return PLAIN_NAME.test(first) && !onlySurname ? `${hello} ${first},` : 'Hello,';
}
