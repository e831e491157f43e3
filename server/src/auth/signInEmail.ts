import { CODE_LIFETIME_MINUTES } from './signInCodes.ts';
import { getPrimaryLanguage } from '../language.ts';

interface Translation {
  language: string;
  title: string;
  instruction: string;
  disclaimer: string;
}

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

const ENGLISH: Translation = {
  language: 'en',
  title: 'Your Moonwake sign-in code',
  instruction: `Enter this code in Moonwake. It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
  disclaimer: 'If you didn’t ask for it, you can ignore this email.',
};

const TRANSLATIONS: Translation[] = [
  ENGLISH,
  {
    language: 'es',
    title: 'Tu código de acceso a Moonwake',
    instruction: `Introduce este código en Moonwake. Sirve una sola vez y caduca en ${CODE_LIFETIME_MINUTES} minutos.`,
    disclaimer: 'Si no lo has solicitado, puedes ignorar este correo.',
  },
  {
    language: 'fr',
    title: 'Votre code de connexion Moonwake',
    instruction: `Saisissez ce code dans Moonwake. À usage unique, il expire dans ${CODE_LIFETIME_MINUTES} minutes.`,
    disclaimer: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
  },
  {
    language: 'de',
    title: 'Dein Anmeldecode für Moonwake',
    instruction: `Gib diesen Code in Moonwake ein. Er gilt einmalig für ${CODE_LIFETIME_MINUTES} Minuten.`,
    disclaimer: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  {
    language: 'it',
    title: 'Il tuo codice di accesso a Moonwake',
    instruction: `Inserisci questo codice in Moonwake. Vale una sola volta e scade tra ${CODE_LIFETIME_MINUTES} minuti.`,
    disclaimer: 'Se non l’hai richiesto, puoi ignorare questa email.',
  },
  {
    language: 'ja',
    title: 'Moonwakeのサインインコード',
    instruction: `このコードをMoonwakeに入力してください。有効期限は${CODE_LIFETIME_MINUTES}分で、1回のみ使用できます。`,
    disclaimer: 'お心当たりがない場合は、このメールを破棄してください。',
  },
];

export function renderSignInEmail(code: string, languageTag = ENGLISH.language): EmailContent {
  const primaryLanguage = getPrimaryLanguage(languageTag);
  const { language, title, instruction, disclaimer } =
    TRANSLATIONS.find((translation) => translation.language === primaryLanguage) ?? ENGLISH;
  return {
    subject: `${code} – ${title}`,
    text: [title, code, instruction, disclaimer].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <body style="max-width:440px;margin:0 auto;padding:32px 24px;font:16px/1.5 system-ui,sans-serif">
    <h1 style="font-size:20px">${title}</h1>
    <p style="font-size:36px;font-weight:700;letter-spacing:6px;margin:24px 0">${code}</p>
    <p>${instruction}</p>
    <p style="font-size:14px">${disclaimer}</p>
  </body>
</html>`,
  };
}
