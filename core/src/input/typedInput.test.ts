import {describe, expect, test} from 'vitest';
import {
  checklistForm,
  signUpSchema,
  siteForm,
  textField,
  tripEndForm,
  typedDecimal,
  typedOdometer,
  typedPosition,
  verifySchema,
} from '..';

const problems = (schema, typed) =>
  schema
    .safeParse(typed)
    .error?.issues.map(({path, message}) => [...path, message].join(': '));

describe('an odometer', () => {
  test.each([
    '120450',
    '120,450',
    '120.450',
    '120 450',
    '120\u00a0450',
    '120’450',
    ' 120450 km ',
    '١٢٠٤٥٠',
  ])('%j is 120450', typed => {
    expect(typedOdometer.parse(typed)).toBe(120450);
  });

  test.each(['120450,7', '120.45', '1,204.500', '-5', '1e5', ''])(
    '%j asks for whole kilometres',
    typed => {
      expect(problems(typedOdometer, typed)).toEqual([
        expect.stringContaining('whole kilometres'),
      ]);
    },
  );

  test('below the start names the field and the start', () => {
    expect(
      problems(tripEndForm, {
        startOdometer: '120300',
        endOdometer: '120 299',
        note: '',
      }),
    ).toEqual([
      'endOdometer: The odometer cannot be below the start reading of 120,300 km',
    ]);
  });
});

describe('a checklist number', () => {
  test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['-18', -18],
    ['− 18', -18],
    ['0', 0],
    [',5', 0.5],
    ['0,250', 0.25],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['1 250', 1250],
    ['1,250,000', 1_250_000],
  ])('%j is %d', (typed, value) => {
    expect(typedDecimal.parse(typed)).toBe(value);
  });

  test('that could be read two ways names both, and how to type each', () => {
    expect(problems(typedDecimal, '1,250')).toEqual([
      '1,250 could mean 1250 or 1.25. Type 1250 or 1.25',
    ]);
    expect(problems(typedDecimal, '1.234')).toEqual([
      '1.234 could mean 1234 or 1.234. Type 1234 or 1.2340',
    ]);
  });

  test.each(['seven', '-', '.', '1,2,3', '7 5'])('%j is not one', typed => {
    expect(problems(typedDecimal, typed)).toEqual([
      'Enter a number, like 7.5 or -18',
    ]);
  });
});

describe('a checklist', () => {
  const form = checklistForm([
    {key: 'a', label: 'Lights', kind: 'yes_no', required: true},
    {key: 'b', label: 'Pallets', kind: 'number', required: true},
    {key: 'c', label: 'Remarks', kind: 'text', required: false},
  ]);

  test('takes "No" and 0 as answers', () => {
    expect(
      form
        .parse({answers: [false, '0', ' ']})
        .answers.map(answer => answer.value),
    ).toEqual([false, 0, null]);
  });

  test('names each required item left untouched', () => {
    expect(problems(form, {answers: [null, '  ', null]})).toEqual([
      'answers: 0: Choose yes or no for "Lights"',
      'answers: 1: Enter a number for "Pallets"',
    ]);
  });
});

describe('a position', () => {
  test.each([
    '52.5200, 13.4050',
    '52.52,13.405',
    '(52.52 13.405)',
    '52,52; 13,405',
    '52,5200, 13,4050',
    '52.52° N, 13.405° E',
    '52°31\'12.0"N 13°24\'18.0"E',
  ])('%j is central Berlin', typed => {
    expect(typedPosition.parse(typed)).toEqual({
      lat: expect.closeTo(52.52, 6),
      lng: expect.closeTo(13.405, 6),
    });
  });

  test.each(['-23.55, −46.63', '23.55 S 46.63 W'])(
    '%j is south and west',
    typed => {
      expect(typedPosition.parse(typed)).toEqual({lat: -23.55, lng: -46.63});
    },
  );

  test("a site's form names each field at fault", () => {
    expect(
      problems(siteForm, {
        name: ' ',
        position: '95, 13',
        radiusM: '20 m',
      }).sort(),
    ).toEqual([
      'name: Enter a name',
      'position: Latitude must be between -90 and 90',
      'radiusM: Enter whole metres from 50 to 2000',
    ]);
    expect(problems(typedPosition, '52,52')).toEqual([
      expect.stringContaining('latitude and longitude'),
    ]);
  });
});

test('addresses, codes and timezones are read whatever their case and spaces', () => {
  expect(
    verifySchema.parse({email: ' Ana@Example.com ', code: '123 456'}),
  ).toEqual({email: 'ana@example.com', code: '123456'});
  expect(signUpSchema.shape.timezone.parse(' america/sao paulo')).toBe(
    'America/Sao_Paulo',
  );
});

test('text stays as typed, counts an emoji as one, and sheds only what is not text', () => {
  const typed = '🚚 مرحبا "Ana" <b>';
  expect(textField(17).parse(typed)).toBe(typed);
  expect(problems(textField(16), typed)).toEqual(['Use at most 16 characters']);
  expect(textField(9).parse('a\0b\ud83d')).toBe('ab\ufffd');
});
