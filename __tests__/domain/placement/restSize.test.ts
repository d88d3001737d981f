import { getRestSize } from '../../../src/domain/placement/restSize';

const SIZES = {
  violin: ['1/32', '1/16', '1/10', '1/8', '1/4', '1/2', '3/4', '7/8', '4/4'],
  viola: ['10"', '11"', '12"', '13"', '14"', '15"', '15.5"', '16"', '16.5"', '17"'],
};

test.each(['violin', 'viola'])('each larger %s has a longer rest', (instrument) => {
  const lengthsMm = SIZES[instrument].map(
    (size) => getRestSize({ instrument, size }).lengthMm
  );

  lengthsMm
    .slice(1)
    .forEach((lengthMm, index) => expect(lengthMm).toBeGreaterThan(lengthsMm[index]));
});

test('a 14" viola and a 4/4 violin, whose bodies are as long, have the same rest', () => {
  const viola = getRestSize({ instrument: 'viola', size: '14"' });
  const violin = getRestSize({ instrument: 'violin', size: '4/4' });

  expect(viola.lengthMm).toBeCloseTo(violin.lengthMm, 0);
});

test('an unknown size is an error that names it', () => {
  expect(() => getRestSize({ instrument: 'violin', size: '5/4' })).toThrow('size=5/4');
});
