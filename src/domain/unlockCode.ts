export const CODE_LENGTH = 12;
export const CODE_GROUP_LENGTH = 4;
/** Shorter pasted text is something else, and must not replace what the player typed. */
const MIN_MISTYPED_CODE_LENGTH = CODE_LENGTH - 2;

const SYMBOL = '[A-HJ-NP-Z2-9]';
const SYMBOL_PATTERN = new RegExp(`^${SYMBOL}$`);
const EXCLUDED_LOOKALIKES = ['O', '0', 'I', '1'];

const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const ZERO_WIDTH_CHARACTERS = /\p{Cf}/gu;
const DASHES = /[\p{Pd}\u2212\u2043]/gu;
const SEPARATORS = /[\s-]/g;

// The lookahead finds overlapping candidates, so four groups in a row count as two codes.
const GROUP = `${SYMBOL}{${CODE_GROUP_LENGTH}}`;
const CANDIDATE = `(?:^|[^A-Za-z0-9-])-?(?=(${GROUP}[\\s-]{0,3}${GROUP}[\\s-]{0,3}${GROUP})(?!-?[A-Za-z0-9]))`;

export type CodeProblem =
  | { kind: 'lookalike' | 'symbol'; character: string }
  | { kind: 'too_long'; excess: string };

export interface ParsedCode {
  /** Every character except separators, in upper case, valid or not. */
  characters: string[];
  problem: CodeProblem | null;
  /** The clean code, once the format is valid. */
  code: string | null;
}

export type PasteResult =
  { kind: 'code'; text: string } | { kind: 'empty' | 'no_code' | 'several_codes' };

function convertToAscii(text: string): string {
  return text
    .replace(FULL_WIDTH_ASCII, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET)
    )
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(DASHES, '-');
}

/** Only a to z change case: upper-casing "ß" would turn it into a valid "SS". */
export function normaliseCode(text: string): string {
  return convertToAscii(text)
    .replace(SEPARATORS, '')
    .replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

export function isCodeSymbol(character: string): boolean {
  return SYMBOL_PATTERN.test(character);
}

function findProblem(characters: string[]): CodeProblem | null {
  const character = characters.slice(0, CODE_LENGTH).find((each) => !isCodeSymbol(each));
  if (character) {
    return {
      kind: EXCLUDED_LOOKALIKES.includes(character) ? 'lookalike' : 'symbol',
      character,
    };
  }
  const excess = characters.slice(CODE_LENGTH).join('');
  return excess ? { kind: 'too_long', excess } : null;
}

export function parseCode(text: string): ParsedCode {
  const characters = [...normaliseCode(text)];
  const problem = findProblem(characters);
  const isValid = !problem && characters.length === CODE_LENGTH;
  return { characters, problem, code: isValid ? characters.join('') : null };
}

/** Prose such as "made your rest" fits the format too, but is lower case with no digit or dash. */
function findCodes(text: string): string[] {
  const asciiText = convertToAscii(text);
  const findCandidates = (flags: string): string[] =>
    [...asciiText.matchAll(new RegExp(CANDIDATE, flags))].flatMap(
      (match) => match[1] ?? []
    );

  const upperCaseCandidates = findCandidates('g');
  const candidates = upperCaseCandidates.length
    ? upperCaseCandidates
    : findCandidates('gi').filter((candidate) => /\d|-.*-/.test(candidate));
  return [...new Set(candidates.map(normaliseCode))];
}

/** Dashes show where the code starts and ends, even in a selection that overshoots it. */
function isGroupedAsInEmail(text: string): boolean {
  return new RegExp(`${GROUP}-${GROUP}-${GROUP}`, 'i').test(convertToAscii(text));
}

/**
 * Decides what pasted text puts in the field. Text of about a code's length goes in
 * whole, so that a mistake in it gets a hint; from longer text, the one code is taken.
 */
export function interpretPaste(text: string): PasteResult {
  const normalisedText = normaliseCode(text);
  if (!normalisedText) {
    return { kind: 'empty' };
  }
  const alphanumericCount = normalisedText.replace(/[^A-Z0-9]/g, '').length;
  const isProse = alphanumericCount >= CODE_LENGTH + CODE_GROUP_LENGTH;
  const [code, ...otherCodes] = findCodes(text);

  if (otherCodes.length > 0) {
    return { kind: 'several_codes' };
  }
  if (
    code &&
    (isProse || alphanumericCount === CODE_LENGTH || isGroupedAsInEmail(text))
  ) {
    return { kind: 'code', text: code };
  }
  return isProse || alphanumericCount < MIN_MISTYPED_CODE_LENGTH
    ? { kind: 'no_code' }
    : { kind: 'code', text: normalisedText };
}
