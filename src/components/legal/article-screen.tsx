import { closeScreen } from '@/components/navigation/close-screen';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

type ArticleScreenProps = Readonly<{
  title: string;
  paragraphByHeading: Readonly<Record<string, string>>;
}>;

export function ArticleScreen({
  title,
  paragraphByHeading,
}: ArticleScreenProps) {
  return (
    <Screen title={title} onBack={closeScreen}>
      {Object.entries(paragraphByHeading).map(([heading, paragraph]) => (
        <Section key={heading} title={heading}>
          <Text color="softText">{paragraph}</Text>
        </Section>
      ))}
    </Screen>
  );
}
