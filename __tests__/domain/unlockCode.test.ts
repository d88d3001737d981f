import fc from 'fast-check';
import { interpretPaste, parseCode } from '../../src/domain/unlockCode';

const CODE = 'K7MQ4XWD9RTB';

describe('parseCode', () => {
  test.each([
    ['lower case', 'k7mq4xwd9rtb'],
    ['spaces', ' K7MQ 4XWD 9RTB\n'],
    ['hyphens', 'K7MQ-4XWD-9RTB'],
    ['en and em dashes', 'K7MQ\u20134XWD\u20149RTB'],
    ['a minus sign and a non-breaking hyphen', 'K7MQ\u22124XWD\u20119RTB'],
    ['hyphen bullets', 'K7MQ\u20434XWD\u20439RTB'],
    ['non-breaking spaces', 'K7MQ\u00A04XWD\u202F9RTB'],
    ['zero-width characters', '\uFEFFK7MQ\u200B4XWD\u200D9R\u00ADTB\u200E'],
    ['full-width characters', 'Ｋ７ｍｑ－４ＸＷＤ\u3000９ＲＴＢ'],
  ])('%s give the clean code', (_name, text) => {
    expect(parseCode(text).code).toBe(CODE);
  });

  test('11 characters are incomplete, with no problem', () => {
    expect(parseCode(CODE.slice(1))).toMatchObject({ code: null, problem: null });
  });

  test.each(['O', '0', 'I', '1'])('%s is reported as a lookalike', (character) => {
    expect(parseCode(`K7${character}`).problem).toEqual({ kind: 'lookalike', character });
  });

  test.each(['!', '_', 'é', 'ß', '²', 'К', '🎻'])(
    '%s is reported unchanged',
    (character) => {
      expect(parseCode(`K7${character}`).problem).toEqual({ kind: 'symbol', character });
    }
  );

  test('a 13th character invalidates the code', () => {
    expect(parseCode(`${CODE}x`)).toMatchObject({
      code: null,
      problem: { kind: 'too_long', excess: 'X' },
    });
  });

  test('any code survives any mix of case and separators', () => {
    const typedCharacter = fc.record({
      symbol: fc.constantFrom(...'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'),
      isLowerCase: fc.boolean(),
      separator: fc.constantFrom('', ' ', '-', '\u2013', '\u00A0', '\u200B'),
    });
    fc.assert(
      fc.property(fc.array(typedCharacter, { minLength: 12, maxLength: 12 }), (typed) => {
        const text = typed
          .map(
            ({ symbol, isLowerCase, separator }) =>
              (isLowerCase ? symbol.toLowerCase() : symbol) + separator
          )
          .join('');
        expect(parseCode(text).code).toBe(typed.map(({ symbol }) => symbol).join(''));
      }),
      { seed: 1 }
    );
  });
});

describe('interpretPaste', () => {
  test.each([
    ['the code alone', 'k7mq 4xwd 9rtb'],
    ['quotes and a full stop', '“K7MQ-4XWD-9RTB”.'],
    ['a selection that starts early', 'e:\n\n    K7MQ-4XWD-9RTB'],
    ['a selection that ends late', 'K7MQ-4XWD-9RTB\n\n1.'],
    ['a label', 'Code: K7MQ-4XWD-9RTB'],
    ['a lower-case code in a sentence', 'the code is k7mq-4xwd-9rtb thanks'],
    ['the same code twice', 'Your code: K7MQ-4XWD-9RTB\nEnter K7MQ4XWD9RTB in the app'],
    [
      'prose that fits the format',
      'We make that rest when measurements arrive.\n\nK7MQ-4XWD-9RTB\n\nThen tap',
    ],
  ])('finds the code in %s', (_name, text) => {
    expect(interpretPaste(text)).toEqual({ kind: 'code', text: CODE });
  });

  test('keeps a stray 13th character, so that it gets a hint', () => {
    expect(interpretPaste('K7MQ 4XWD 9RTB X')).toEqual({
      kind: 'code',
      text: `${CODE}X`,
    });
  });

  test('keeps a mistyped character, so that it gets a hint', () => {
    expect(interpretPaste('K7M0-4XWD-9RTB')).toEqual({
      kind: 'code',
      text: 'K7M04XWD9RTB',
    });
  });

  test('refuses two different codes', () => {
    expect(interpretPaste('K7MQ-4XWD-9RTB and AB23-CD45-EF67').kind).toBe(
      'several_codes'
    );
  });

  test('does not take three of four groups', () => {
    expect(interpretPaste('K7MQ-4XWD-9RTB-AB23').kind).toBe('no_code');
  });

  test('does not mistake prose for a code', () => {
    expect(interpretPaste('We make that rest when measurements arrive').kind).toBe(
      'no_code'
    );
  });

  test('does not mistake a short message for a code', () => {
    expect(interpretPaste('see you at 5').kind).toBe('no_code');
  });

  test('reports blank text as empty', () => {
    expect(interpretPaste(' \n').kind).toBe('empty');
  });
});
