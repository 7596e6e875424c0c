import type { CsvAnswers, CsvQuestion } from '@/domain/csv/import-csv';
import { WEIGHT_UNIT_LABELS } from '@/domain/weight/weight-units';
import { ChoiceRow } from '@/ui/choice-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

const QUESTIONS = {
  dateOrder: {
    title: 'Which comes first in its dates?',
    labels: { dayFirst: 'Day first', monthFirst: 'Month first' },
  },
  weightUnit: {
    title: 'Which unit are its weights in?',
    labels: WEIGHT_UNIT_LABELS,
  },
} satisfies {
  [Kind in keyof CsvAnswers]: {
    title: string;
    labels: Record<NonNullable<CsvAnswers[Kind]>, string>;
  };
};

type CsvQuestionsProps = Readonly<{
  questions: readonly CsvQuestion[];
  answers: CsvAnswers;
  onChange: (answers: CsvAnswers) => void;
}>;

export function CsvQuestions({
  questions,
  answers,
  onChange,
}: CsvQuestionsProps) {
  return questions.map(({ kind, example }) => (
    <Section
      key={kind}
      title={QUESTIONS[kind].title}
      detail={`The file does not say. For example: ${example}`}
    >
      <RowGroup>
        {Object.entries(QUESTIONS[kind].labels).map(([answer, label]) => (
          <ChoiceRow
            key={answer}
            role="radio"
            title={label}
            isChecked={answers[kind] === answer}
            onPress={() => onChange({ ...answers, [kind]: answer })}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
