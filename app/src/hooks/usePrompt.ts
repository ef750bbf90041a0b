import { useState } from 'react';

interface Prompt<Question, Answer> {
  question: Question;
  resolve(answer: Answer): void;
}

/** Lets an async handler await the member's answer. Render the prompt while it is not null. */
export function usePrompt<Question, Answer>(): [
  Prompt<Question, Answer> | null,
  (question: Question) => Promise<Answer>,
] {
  const [prompt, setPrompt] = useState<Prompt<Question, Answer> | null>(null);

  function showPrompt(question: Question): Promise<Answer> {
    return new Promise<Answer>((resolve) => setPrompt({ question, resolve })).finally(() => setPrompt(null));
  }

  return [prompt, showPrompt];
}
