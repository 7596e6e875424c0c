import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '@/domain/logbook/disclaimer';

import { ArticleScreen } from './article-screen';

const PARAGRAPHS = {
  [DISCLAIMER_TITLE]: `${DISCLAIMER_TEXT} It is not a medical device. It records what you enter and counts down to the day you chose.`,
  Reminders:
    'Your phone delivers the reminder, and can delay or silence it, for example to save battery.',
  Subscriptions:
    'Monthly and yearly plans are charged to your app store account, and renew at the price shown unless you cancel there at least 24 hours before the period or the free trial ends. Deleting the app or your data does not cancel a plan. Refunds follow the store’s rules.',
  Lifetime: 'One payment, with no trial and no renewal.',
  'If Pro ends':
    'Your entries stay. Logging, correcting, transfer, export and deleting are always free.',
};

export function TermsScreen() {
  return <ArticleScreen title="Terms of use" paragraphByHeading={PARAGRAPHS} />;
}
