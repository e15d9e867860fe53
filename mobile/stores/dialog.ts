import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Wording {
  title: string;
  message?: string;
  /** Null leaves it out, for a message that needs no decision. */
  cancelLabel?: string | null;
}

export interface Question extends Wording {
  confirmLabel: string;
  danger?: boolean;
}

export interface Answer<Value extends string = string> {
  value: Value;
  label: string;
  kind: 'main' | 'second' | 'danger';
}

type WaitingQuestion = Wording & { answers: Answer[]; resolve: (value: string | null) => void };

export const useQuestions = create<{ waiting: WaitingQuestion[] }>(() => ({ waiting: [] }));

/** Asks the user to pick an answer. Cancel, Back and Escape all give null. */
export async function choose<Value extends string>(
  question: Wording & { answers: Answer<Value>[] },
): Promise<Value | null> {
  const { waiting } = useQuestions.getState();
  // Back pressed twice asks twice, and only the first may go on to act.
  if (
    waiting.some(({ title, message }) => title === question.title && message === question.message)
  ) {
    return null;
  }
  Keyboard.dismiss();
  const chosen = await new Promise<string | null>((resolve) =>
    useQuestions.setState({ waiting: [...waiting, { ...question, resolve }] }),
  );
  return chosen as Value | null;
}

/** Asks the user. Cancel, Back and Escape all answer false. */
export async function confirm({ confirmLabel, danger, ...wording }: Question): Promise<boolean> {
  const yes: Answer = { value: 'yes', label: confirmLabel, kind: danger ? 'danger' : 'main' };
  return (await choose({ ...wording, answers: [yes] })) !== null;
}

export function dismissQuestions(): void {
  for (const question of useQuestions.getState().waiting) answerQuestion(question, null);
}

export function answerQuestion(question: WaitingQuestion, value: string | null): void {
  useQuestions.setState(({ waiting }) => ({
    waiting: waiting.filter((other) => other !== question),
  }));
  question.resolve(value);
}
