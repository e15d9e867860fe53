import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves only the confirming button, for a message that needs no decision. */
  cancelLabel?: string | null;
  danger?: boolean;
}

type WaitingQuestion = Question & { settle: (confirmed: boolean) => void };

export const useQuestions = create<{ waiting: WaitingQuestion[] }>(() => ({ waiting: [] }));

/** Asks the user. Cancel, Back and Escape all answer false. */
export function confirm(question: Question): Promise<boolean> {
  const { waiting } = useQuestions.getState();
  // Back pressed twice asks twice, and only the first may go on to act.
  if (
    waiting.some(({ title, message }) => title === question.title && message === question.message)
  ) {
    return Promise.resolve(false);
  }
  Keyboard.dismiss();
  return new Promise((settle) =>
    useQuestions.setState({ waiting: [...waiting, { ...question, settle }] }),
  );
}

export function dismissQuestions(): void {
  for (const question of useQuestions.getState().waiting) answerQuestion(question, false);
}

export function answerQuestion(question: WaitingQuestion, confirmed: boolean): void {
  useQuestions.setState(({ waiting }) => ({
    waiting: waiting.filter((other) => other !== question),
  }));
  question.settle(confirmed);
}
