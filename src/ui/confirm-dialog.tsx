import { useEffect } from 'react';
import { create } from 'zustand';

import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type Question = Readonly<{
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** `optional` and `destructive` make cancelling the prominent choice. */
  kind?: 'default' | 'optional' | 'destructive';
}>;

type OpenQuestion = Question &
  Readonly<{ resolve: (isConfirmed: boolean) => void }>;

const useOpenQuestion = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

function answerQuestion(isConfirmed: boolean): void {
  const { question } = useOpenQuestion.getState();
  if (!question) return;
  question.resolve(isConfirmed);
  // iOS cannot present a modal while another is being dismissed, so the dialog
  // stays mounted until the caller has had the chance to ask a follow-up.
  setTimeout(() => {
    if (useOpenQuestion.getState().question === question)
      useOpenQuestion.setState({ question: null });
  });
}

/** Resolves with false when the user cancels or dismisses the dialog. */
export function askConfirmation(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise((resolve) =>
    useOpenQuestion.setState({ question: { ...question, resolve } }),
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  kind = 'default',
}: Question) {
  const confirmVariant = (
    {
      default: 'primary',
      optional: 'tinted',
      destructive: 'destructive',
    } as const
  )[kind];
  useAnnouncement(title);
  return (
    <Dialog title={title} onDismiss={() => answerQuestion(false)}>
      <Text color="softText">{message}</Text>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        onPress={() => answerQuestion(true)}
      />
      <Button
        label={cancelLabel}
        variant={kind === 'default' ? 'tinted' : 'primary'}
        onPress={() => answerQuestion(false)}
      />
    </Dialog>
  );
}

/** Mount once, at the root. */
export function ConfirmDialogHost() {
  const { question } = useOpenQuestion();
  useEffect(() => () => useOpenQuestion.setState({ question: null }), []);
  return question && <ConfirmDialog {...question} />;
}
