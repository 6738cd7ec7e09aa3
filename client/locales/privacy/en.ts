import type { PrivacyPolicy } from './policy';

export const en: PrivacyPolicy = {
  languageName: 'English',
  title: 'Surerise Privacy Policy',
  summary: 'Surerise collects nothing. It has no account, server, ads, analytics or tracking.',
  sections: [
    {
      heading: 'What stays on your phone',
      body: 'Your alarms, your record of mornings, and the state of your trial or purchase. They are kept out of cloud backup, and we cannot see them.',
    },
    {
      heading: 'Location',
      body: 'Only if you turn on "Use location once", Surerise reads your approximate location one time, rounds it to about a kilometre and uses it to work out sunrise. It never leaves your phone. Turning the switch off erases it.',
    },
    {
      heading: 'Motion',
      body: 'The motion sensor is read only to count your shakes in a Shake check. Its readings are not stored.',
    },
    {
      heading: 'The log',
      body: 'Surerise keeps a log of the last 200 rings, stops and errors on your phone, with no labels or places. It leaves your phone only in a support mail, which you see and can edit before you send it.',
    },
    {
      heading: 'What you share',
      body: 'The week image is drawn on your phone and goes only where you send it. If you write to support, we get your address and your message, and use them only to help you. We delete them when you ask.',
    },
    {
      heading: 'Purchases',
      body: "Your phone's app store handles the purchase and the rating prompt under its own privacy policy. Surerise learns only whether you own the unlock, and never sees your payment details.",
    },
    {
      heading: 'Deleting your data',
      body: 'Deleting the app deletes its data. On an iPhone, the date on which your trial began stays in the keychain.',
    },
  ],
  contact: { heading: 'Questions', body: 'Write to us. A person reads every message.' },
  published: 'This policy is also published at',
  updated: 'Last updated in January 2027',
};
