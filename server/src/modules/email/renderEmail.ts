import escapeHtml from 'escape-html';
import type { EmailMessage } from '../../adapters/mailer';
import { COLORS } from '../../colors';
import type { AddressedEmail, EmailContent, EmailListItem } from './EmailContent';

const TONE_COLORS = {
  danger: { text: COLORS.danger, tint: COLORS.dangerTint },
  warning: { text: COLORS.warning, tint: COLORS.warningTint },
  neutral: { text: COLORS.secondaryText, tint: COLORS.panel },
};

function renderLines(text: string): string {
  return escapeHtml(text).replaceAll('\n', '<br>');
}

function renderParagraph(paragraph: string): string {
  return `<p style="margin:0 0 16px">${renderLines(paragraph)}</p>`;
}

function renderListItem({ label, url, description, tone }: EmailListItem): string {
  const { text, tint } = TONE_COLORS[tone];
  const labelHtml = url
    ? `<a href="${escapeHtml(url)}" style="color:${text}">${escapeHtml(label)}</a>`
    : escapeHtml(label);
  return `<p style="margin:0 0 8px;padding:12px 16px;border-left:4px solid ${text};border-radius:8px;background:${tint}">
<strong style="color:${text}">${labelHtml}</strong><br>
${renderLines(description)}</p>`;
}

function renderAction(action: EmailContent['action']): string {
  if (!action) return '';
  const url = escapeHtml(action.url);
  return `<p style="margin:24px 0 16px">
<a href="${url}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:${COLORS.blue};color:${COLORS.white};font-weight:700;text-decoration:none">${escapeHtml(action.label)}</a></p>
<p style="margin:0;color:${COLORS.secondaryText};font-size:13px">If the button does not work, open this link:<br>${url}</p>`;
}

/** Mail clients need a table layout and inline styles. */
function renderHtml({
  subject,
  heading,
  paragraphs,
  items = [],
  action,
  footer = '',
}: EmailContent): string {
  return `<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:${COLORS.panel}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;overflow-wrap:break-word;color:${COLORS.text};font:15px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<tr><td style="padding:20px 24px;border-bottom:3px solid ${COLORS.yellow};border-radius:16px 16px 0 0;background:${COLORS.navy};color:${COLORS.white};font-size:22px;font-weight:800">Putlog</td></tr>
<tr><td style="padding:24px;border-radius:0 0 16px 16px;background:${COLORS.white}">
<h1 style="margin:0 0 16px;font-size:22px;line-height:1.25">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
${items.map(renderListItem).join('\n')}
${renderAction(action)}
</td></tr>
<tr><td style="padding:16px 24px;color:${COLORS.secondaryText};font-size:13px">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
}

function renderText({ heading, paragraphs, items = [], action, footer }: EmailContent): string {
  return [
    heading,
    ...paragraphs,
    ...items.map(({ label, description, url }) =>
      [label, description, url].filter(Boolean).join('\n'),
    ),
    action && `${action.label}: ${action.url}`,
    footer,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function renderEmail({ to, content }: AddressedEmail): EmailMessage {
  return { to, subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
