// Both languages, because the recipient's language is unknown. The text is the
// same whether or not the address has an account.

const ROLE_NAMES = {
  co_owner: { en: 'a co-owner', af: 'mede-eienaar' },
  rider: { en: 'a rider', af: 'ruiter' },
  stable: { en: 'the stable', af: 'die stal' },
};

const buildText = (email, introductions) =>
  [
    introductions.en,
    `To accept or decline, open the Hoofspoor app and sign in or create an account with ${email}. Verify the address on the You tab, then tap the bell on the Week tab. If you do not know the sender, you can ignore this e-mail.`,
    '---',
    introductions.af,
    `Om te aanvaar of te weier, maak die Hoofspoor-toep oop en meld aan of skep ’n rekening met ${email}. Bevestig die adres op die Jy-oortjie en tik dan die klokkie op die Week-oortjie. As jy nie die sender ken nie, kan jy hierdie e-pos ignoreer.`,
  ].join('\n\n');

export const buildShareMessage = ({ email, senderName, horseName, role }) => ({
  subject: `${senderName} wants to share ${horseName} with you on Hoofspoor`,
  text: buildText(email, {
    en: `${senderName} has invited you to join the team of ${horseName} as ${ROLE_NAMES[role].en}.`,
    af: `${senderName} nooi jou om as ${ROLE_NAMES[role].af} by ${horseName} se span aan te sluit.`,
  }),
});

export const buildTransferMessage = ({ email, senderName, horseName }) => ({
  subject: `${senderName} wants to transfer ${horseName} to you on Hoofspoor`,
  text: buildText(email, {
    en: `${senderName} wants to make you the owner of ${horseName}, with the horse’s profile, rides and health history.`,
    af: `${senderName} wil jou die eienaar van ${horseName} maak, met die perd se profiel, ritte en gesondheidsgeskiedenis.`,
  }),
});
