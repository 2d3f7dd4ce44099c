import {
  moveTextRanges,
  parseQuickAdd,
  recognizeQuickAdd,
  taskFieldsSchema,
} from '@tickover/domain';
import fc from 'fast-check';

/** `today` is a Tuesday. */
const OPTIONS = {
  today: '2027-01-12',
  locale: 'en-GB',
  groupNames: ['Bills', 'Home', 'Home office', '2027'],
};

describe('recognizeQuickAdd', () => {
  const TEXT = 'Pay rent 31 Jan monthly p1';

  test('returns the range of each phrase', () => {
    const { phrases } = recognizeQuickAdd(TEXT, OPTIONS);

    expect(phrases.map(({ start, end }) => TEXT.slice(start, end))).toEqual([
      '31 Jan',
      'monthly',
      'p1',
    ]);
  });

  test('leaves a dismissed phrase in the description', () => {
    const dismissedRanges = [{ start: 24, end: 26 }];

    expect(recognizeQuickAdd(TEXT, { ...OPTIONS, dismissedRanges }).result).toStrictEqual({
      description: 'Pay rent p1',
      dueDate: '2027-01-31',
      recurrence: 'monthly',
    });
  });

  test('leaves a phrase of an ignored kind in the description', () => {
    const { result } = recognizeQuickAdd(TEXT, { ...OPTIONS, ignoredKinds: ['dueDate'] });

    expect(result.description).toBe('Pay rent 31 Jan');
  });
});

describe('moveTextRanges', () => {
  test.each([
    ['keeps a range before the edit', 'Call Friday now', [{ start: 5, end: 11 }]],
    ['moves a range after the edit', 'Call Sam Friday', [{ start: 9, end: 15 }]],
    ['drops a range that the edit changes', 'Call Frida', []],
  ])('%s', (_, text, expectedRanges) => {
    expect(moveTextRanges([{ start: 5, end: 11 }], 'Call Friday', text)).toEqual(expectedRanges);
  });
});

describe('arbitrary text', () => {
  const WORDS =
    'every other on the of in until from next and 0 1 3 29 31 31st 999 2027 9999 1/2 0/0 29/2 Feb may sun Monday days months years weekly tomorrow p1 # #Home #" , . - constructor';
  const wordArbitrary = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...WORDS.split(' ')) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
  );
  const textArbitrary = fc.array(wordArbitrary, { maxLength: 12 }).map((words) => words.join(' '));
  const PARAMETERS = { seed: 20270112, numRuns: 1000 };

  test('gives valid task fields', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseQuickAdd(text, OPTIONS);
        const fields = { dueDate: OPTIONS.today, ...result, description: 'Task' };
        expect(taskFieldsSchema.safeParse(fields).error).toBeUndefined();
      }),
      PARAMETERS,
    );
  });

  test('gives an empty description only when it is blank', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(parseQuickAdd(text, OPTIONS).description === '').toBe(text.trim() === '');
      }),
      PARAMETERS,
    );
  });
});
