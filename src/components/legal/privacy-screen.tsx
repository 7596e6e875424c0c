import { ArticleScreen } from './article-screen';

const PARAGRAPHS = {
  'Your entries stay on this phone':
    'Sennight has no account and no server. Your logbook is left out of iCloud and Android backups, so a lost phone is a lost logbook unless you have exported a transfer file.',
  'What leaves, and when':
    'Only what you send through the share sheet. A transfer file is encrypted with your passphrase. A doctor report or a CSV file is not, so anyone who has it can read it.',
  'Your health store':
    'If you switch it on, Sennight reads weight and steps from Apple Health or Health Connect, to show them in your logbook. It reads nothing else, writes nothing back and passes nothing on.',
  'The reminder and the widget':
    'Both are made on this phone. Neither names a medicine, a dose or a weight.',
  'App lock':
    'It asks for your phone’s own unlock and covers Sennight in the app switcher. It does not stop someone who knows your passcode, and adds no encryption to your phone’s own.',
  'Purchases and diagnostics':
    'Your app store handles payment, and tells Sennight only whether Pro is active. Diagnostics are off unless you switch them on. They carry a random identifier and never an entry.',
  Deleting:
    '“Delete all data” in Settings erases the logbook from this phone. Files you have already sent elsewhere stay where you sent them.',
};

export function PrivacyScreen() {
  return <ArticleScreen title="Privacy" paragraphByHeading={PARAGRAPHS} />;
}
