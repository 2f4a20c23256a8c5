import { type Entity, type FieldDefinition, foldName } from '@approval/domain';

const company =
  'companyname company accountname associatedcompany primaryassociatedcompany organizationname organization organisation organization1name firma unternehmen entreprise societe empresa';
const domain = 'companydomainname companydomain domain domainname website websiteurl companywebsite';

/** Headers as `plain` makes them, likeliest first, from the exports of the CRMs and address books people use. */
const headers: Record<Entity, Record<string, string>> = {
  contact: {
    name: 'name fullname contactname displayname contact',
    firstName: 'firstname givenname vorname prenom nombre',
    middleName: 'middlename additionalname',
    lastName: 'lastname surname familyname nachname nom apellidos apellido',
    email:
      'email emailaddress email1value emailwork workemail businessemail primaryemail emailhome emailother email2value email2address mail emailadresse adresseemail correo correoelectronico',
    phone:
      'phone phonenumber phone1value phonework workphone workdirectphone businessphone mobile mobilephone mobilephonenumber phonemobile corporatephone primaryphone telephone telefon telefono',
    title: 'jobtitle position organizationtitle organization1title title role',
    company,
    domain,
    timeZone: 'timezonename',
    optOut:
      'emailoptout hasoptedoutofemail optedout optout unsubscribed unsubscribedfromallemail optedoutofemail donotemail donotcontact',
  },
  company: { name: `name ${company}`, domain: `${domain} url` },
  deal: {
    name: 'dealname opportunityname name title deal',
    amount: 'amount value dealvalue dealamount betrag montant',
    currency: 'currency currencyofvalue currencycode opportunitycurrency amountcurrency',
    stage: 'dealstage stage stagename',
    company,
    email:
      'contactemail associatedcontactemail associatedcontact primarycontactemail personemailwork personemail email',
  },
};

/** Exports spread these over several columns; the first that is filled counts. */
const MAY_REPEAT = ['email', 'phone', 'optOut'];

/** Pipedrive puts the kind of record before each header. */
const ownPrefix = { contact: /^person - /, company: /^organi[sz]ation - /, deal: /^deal - / };

const plain = (text: string): string => foldName(text).replace(/[^\p{L}\p{N}]/gu, '');

/** A target for each column, or '' for none. */
export function mapColumns(entity: Entity, row: string[], fields: FieldDefinition[]): string[] {
  const names = row.map((header) => plain(foldName(header.slice(0, 200)).replace(ownPrefix[entity], '')));
  const mapping = names.map(() => '');
  const known = [
    ...Object.entries(headers[entity]).map(([target, spellings]) => [target, spellings.split(' ')] as const),
    ...fields.map(({ key, label }) => [`custom.${key}`, [plain(label), plain(key)]] as const),
  ];
  for (const [target, spellings] of known) {
    const columns = spellings.flatMap((spelling) =>
      names.flatMap((name, column) => (name && name === spelling && !mapping[column] ? column : [])),
    );
    for (const column of MAY_REPEAT.includes(target) ? columns : columns.slice(0, 1))
      mapping[column] = target;
  }
  return mapping;
}
