import { useState } from 'react';
import {
  interpretPaste,
  normaliseCode,
  parseCode,
  type ParsedCode,
  type PasteResult,
} from '../domain/unlockCode';
import { useServices } from '../services';

export type PasteProblem = Exclude<PasteResult['kind'], 'code'> | 'unreadable';

export interface CodeInput extends ParsedCode {
  /** As typed: rewriting it during typing duplicates letters on Android keyboards. */
  text: string;
  pasteProblem: PasteProblem | null;
  changeText(text: string): void;
  pasteFromClipboard(): Promise<void>;
  clearPasteProblem(): void;
  clear(): void;
}

/** Longer than any group that a keyboard's autocompletion inserts at once. */
const MIN_PASTE_LENGTH = 12;

export function useCodeInput(): CodeInput {
  const { readClipboard } = useServices();
  const [text, setText] = useState('');
  const [pasteProblem, setPasteProblem] = useState<PasteProblem | null>(null);
  const parsedCode = parseCode(text);

  function replaceText(nextText: string): void {
    setText(nextText);
    setPasteProblem(null);
  }

  function applyPaste(pastedText: string): void {
    const result = interpretPaste(pastedText);
    if (result.kind === 'code') {
      replaceText(result.text);
    } else {
      setPasteProblem(result.kind);
    }
  }

  function changeText(nextText: string): void {
    const lengthChange = nextText.length - text.length;
    const isSeparatorDeleted =
      lengthChange === -1 && normaliseCode(nextText) === normaliseCode(text);

    if (lengthChange >= MIN_PASTE_LENGTH) {
      const isAppended = nextText.startsWith(text) && !parseCode(nextText).code;
      applyPaste(isAppended ? nextText.slice(text.length) : nextText);
    } else if (isSeparatorDeleted) {
      // Separators are not drawn, so Backspace takes the last visible character with it.
      replaceText(parsedCode.characters.slice(0, -1).join(''));
    } else {
      replaceText(nextText);
    }
  }

  return {
    ...parsedCode,
    text,
    pasteProblem,
    changeText,
    pasteFromClipboard: () =>
      readClipboard().then(applyPaste, () => setPasteProblem('unreadable')),
    clearPasteProblem: () => setPasteProblem(null),
    clear: () => replaceText(''),
  };
}
