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
    '१२०४५०',
    '๑๒๐๔๕๐',
    '\u202a120450\u202c',
    '1,20,450',
    '120450.0',
    '120.450,0',
    '120,450.00 km',
  ])('%j is 120450', typed => {
    expect(typedOdometer.parse(typed)).toBe(120450);
  });

  test.each([
    '120450,7',
    '120.450,7',
    '12,04,50',
    '0,450',
    '120.45',
    '1,204.500',
    '-5',
    '1e5',
    '',
  ])('%j asks for whole kilometres', typed => {
    expect(problems(typedOdometer, typed)).toEqual([
      expect.stringContaining('whole kilometres'),
    ]);
  });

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
    ['-१८,५', -18.5],
    ['1,20,450.5', 120_450.5],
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

  test.each([
    '48°08’14.6”N 11°34’31.8”E',
    "48º 8´ 14,6'' N, 11º 34´ 31,8'' E",
    'N 48° 08.243 E 011° 34.530',
    '48° 08.243, 11° 34.530',
    '48 08 14.6 north 11 34 31.8 east',
    'E11.5755 N48.13739',
    'Lat: 48.13739, Long: 11.5755',
    '48,13739,11,5755',
    '٤٨٫١٣٧٣٩، ١١٫٥٧٥٥',
    'geo:48.13739,11.5755',
    'geo:48.13739,11.5755,519;u=35',
    'geo:0,0?q=48.13739,11.5755(Depot)',
    'https://www.google.com/maps/@48.13739,11.5755,17z',
    'https://www.google.com/maps/place/Depot/@48.2,11.4,12z/data=!3m1!4b1!8m2!3d48.13739!4d11.5755',
    'https://www.google.com/maps/search/?api=1&query=48.13739%2C11.5755',
    'https://www.google.com/maps/search/48.13739,+11.5755',
    'Depot https://maps.apple.com/?ll=48.13739,11.5755&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=48.13739&mlon=11.5755#map=12/48.2/11.4',
    'https://www.openstreetmap.org/#map=17/48.13739/11.5755',
    'https://www.bing.com/maps?cp=48.13739~11.5755',
    'https://yandex.com/maps/?ll=11.5755%2C48.13739&z=17',
  ])('%j is central Munich', typed => {
    expect(typedPosition.parse(typed)).toEqual({
      lat: expect.closeTo(48.1374, 4),
      lng: expect.closeTo(11.5755, 4),
    });
  });

  test('west of Greenwich by less than a degree stays west', () => {
    expect(typedPosition.parse("51°30', -0°30'")).toEqual({
      lat: 51.5,
      lng: -0.5,
    });
  });

  test.each([
    [`48°75'14"N 11°34'31"E`, 'Minutes stop at 59'],
    [`48°08'74"N 11°34'31"E`, 'Seconds stop at 59'],
    ['48,13739° N, 11,57550° O', 'Type E or W'],
    ['https://maps.app.goo.gl/Zk3a', 'Open it'],
    ['geo:0,0?q=Marienplatz+1', 'Open it'],
    ['https://www.google.com/maps/dir/Ulm/Hof/@49.3,10.9,8z', 'Open it'],
    ['https://maps.google.com/?q=12,34+Dock+Road', 'Open it'],
    ['48° 08.243', 'latitude and longitude'],
    ['48.1 N 11.5 S', 'latitude and longitude'],
    ['-48.1 N 11.5 E', 'latitude and longitude'],
    ['52,52,13', 'latitude and longitude'],
  ])('%j gets a message with %j', (typed, advice) => {
    expect(problems(typedPosition, typed)).toEqual([
      expect.stringContaining(advice),
    ]);
  });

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

test.each(['١٢٣٤٥٦', '१२३ ४५६', '123-456'])('the code %j is 123456', code => {
  expect(verifySchema.shape.code.parse(code)).toBe('123456');
});

describe('an address', () => {
  const {email} = verifySchema.shape;

  test.each([
    'Ana@Spedition-Müller.example',
    'ana@spedition-mu\u0308ller.example',
    'ana@xn--spedition-mller-9vb.example',
  ])('%j is one with its umlaut', typed => {
    expect(email.parse(typed)).toBe('ana@spedition-müller.example');
  });

  test.each([
    'ana@müller',
    'ana@mü ller.example',
    'ana@example.com”',
    'a@b.de,c@d.de',
  ])('%j is refused', typed => {
    expect(problems(email, typed)).toEqual([
      'Enter an e-mail address, like ana@example.com',
    ]);
  });
});

test('text stays as typed, counts an emoji as one, and sheds only what is not text', () => {
  const typed = '🚚 مرحبا "Ana" <b>';
  expect(textField(17).parse(typed)).toBe(typed);
  expect(problems(textField(16), typed)).toEqual(['Use at most 16 characters']);
  expect(textField(9).parse('a\0b\ud83d')).toBe('ab\ufffd');
});
