import { type DraftEmail, markdownToHtml, markdownToText, textToHtml } from '@approval/domain';
import MailComposer from 'nodemailer/lib/mail-composer';
import { DRAFT_HEADER, type OutgoingEmail } from './mail-transport.ts';

export function plainText({ body, signature, footer }: DraftEmail): string {
  return [markdownToText(body), signature, footer].filter(Boolean).join('\n\n');
}

export function compose(email: OutgoingEmail): Promise<Buffer> {
  const { fromName, fromEmail, body, signature, footer, unsubscribeUrl, references } = email;
  const linked = unsubscribeUrl
    ? textToHtml(footer).replace(unsubscribeUrl, '<a href="$&">$&</a>')
    : textToHtml(footer);
  const html = [
    markdownToHtml(body),
    signature && `<p>${textToHtml(signature)}</p>`,
    `<p style="color:#5d6575;font-size:12px">${linked}</p>`,
  ];
  const unsubscribe =
    unsubscribeUrl ?? `mailto:${encodeURIComponent(fromEmail).replace('%40', '@')}?subject=unsubscribe`;
  return new MailComposer({
    from: { name: fromName, address: fromEmail },
    to: { name: '', address: email.toEmail },
    subject: email.subject,
    date: email.date,
    messageId: email.messageId,
    inReplyTo: references.at(-1),
    references,
    text: plainText(email),
    html: html.join('\n'),
    headers: {
      [DRAFT_HEADER]: email.draftId,
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribe}>` },
      ...(unsubscribeUrl && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
    },
  })
    .compile()
    .build();
}
