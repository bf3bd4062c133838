import { CODE_MINUTES } from '../../src/types/account';
import type { Language } from '../../src/types/language';
import { translator } from '../../src/utils/translate';
import type { Mail } from './mailer';

const paragraph = (style: string, text: string): string =>
  `<p style="margin:0 0 16px;${style}">${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</p>`;

/** The code stays out of the subject, which shows on a locked phone. */
export function codeMail(to: string, code: string, language: Language): Mail {
  const t = translator(language);
  const name = t('app.name');
  const intro = t('mail.intro');
  const validity = t('mail.validity', { minutes: CODE_MINUTES });
  const ignore = t('mail.ignore');

  return {
    to,
    subject: t('mail.subject'),
    text: [intro, code, validity, ignore, name].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="margin:0;padding:24px 16px;background:#faf7f1;color:#17313a;font:16px/1.6 system-ui,sans-serif">
<div style="max-width:420px;margin:auto;padding:24px 24px 8px;border-radius:20px;background:#fff">
${paragraph('font-size:22px;font-weight:800;color:#0b6e7f', name)}
${paragraph('', intro)}
${paragraph('padding:14px 0;border-radius:14px;background:#e1f0f2;font-size:30px;font-weight:700;letter-spacing:4px;text-align:center', code)}
${paragraph('', validity)}
${paragraph('font-size:14px;color:#52656b', ignore)}
</div>
</body>
</html>`,
  };
}
