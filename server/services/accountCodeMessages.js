import { ACCOUNT_CODE_LIFETIME_MINUTES as MINUTES } from '@hoofspoor/shared/accounts.js';

// No user-supplied text, because anyone can have these sent to any address.
const TEXTS = {
  en: {
    verify_email: {
      subject: 'Verify your e-mail address for Hoofspoor',
      introduction:
        'Welcome to Hoofspoor. To verify your e-mail address, open the You tab and enter this code:',
      footer: 'If you did not create an account, you can ignore this e-mail.',
    },
    reset_password: {
      subject: 'Reset your Hoofspoor password',
      introduction: 'Enter this code in Hoofspoor to choose a new password:',
      footer:
        'If you did not ask for it, ignore this e-mail. Your password stays the same.',
    },
    validity: `The code works once and expires in ${MINUTES} minutes. Do not share it with anyone.`,
  },
  af: {
    verify_email: {
      subject: 'Bevestig jou e-posadres vir Hoofspoor',
      introduction:
        'Welkom by Hoofspoor. Maak die Jy-oortjie oop en tik hierdie kode in om jou e-posadres te bevestig:',
      footer:
        'As jy nie ’n rekening geskep het nie, kan jy hierdie e-pos ignoreer.',
    },
    reset_password: {
      subject: 'Stel jou Hoofspoor-wagwoord terug',
      introduction:
        'Tik hierdie kode in Hoofspoor in om ’n nuwe wagwoord te kies:',
      footer:
        'As jy nie daarvoor gevra het nie, ignoreer hierdie e-pos. Jou wagwoord bly dieselfde.',
    },
    validity: `Die kode werk een keer en verval oor ${MINUTES} minute. Moenie dit met iemand deel nie.`,
  },
};

export const getMailLanguage = request =>
  request.acceptsLanguages(...Object.keys(TEXTS)) || 'en';

export const buildAccountCodeMessage = ({ purpose, language, code }) => {
  const { subject, introduction, footer } = TEXTS[language][purpose];
  return {
    subject,
    text: [introduction, code, TEXTS[language].validity, footer].join('\n\n'),
  };
};
