/** No compiler sees both ends of the bridge, so the names on each side are compared as text. */

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { READINESS_WARNINGS } from '@/domain/rings/readiness';
import { RING_KINDS } from '@/domain/rings/ring';
import { REFUSALS } from '@/ports/alarmScheduler';

/** All the code of one language under a folder, without its comments. */
function codeIn(folder: string, extension: string): string {
  const root = path.join(__dirname, '../..', folder);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => readFileSync(path.join(root, file), 'utf8'))
    .join('\n')
    .replace(/\/\*\*[^]*?\*\/|^\s*\/\/.*$/gm, '');
}

const moduleCode = (name: string) => ({
  binding: codeIn(`modules/${name}/src`, '.ts'),
  swift: codeIn(`modules/${name}/ios`, '.swift'),
  kotlin: codeIn(`modules/${name}/android/src`, '.kt'),
});

const app = codeIn('client/domain', '.ts') + codeIn('client/ports', '.ts');
const alarm = moduleCode('surerise-alarm');
const store = moduleCode('surerise-store');

const sorted = (names: readonly string[]) => [...new Set(names)].sort();

/** Every first group of a pattern. It throws on none, so that two empty lists never agree. */
function find(code: string, pattern: string | RegExp): string[] {
  const found = [...code.matchAll(new RegExp(pattern, 'gm'))].flatMap((match) => match[1] ?? []);
  if (found.length === 0) throw new Error(`Nothing matches ${pattern}`);
  return sorted(found);
}

const findInside = (code: string, outer: string, inner: RegExp) =>
  find(find(code, outer).join('\n'), inner);

const members = (code: string, type: string) =>
  findInside(code, `(?:interface|class) ${type} [^{]*\\{([^]*?)^\\}`, /^ {2}(\w+)[?:(]/);

const appFields = (type: string) =>
  members(app, type === 'WallClock' ? '(?:WallClock|TimeOfDay)' : type);

const union = (code: string, type: string) => findInside(code, `type ${type} =([^;]*)`, /'(\w+)'/);

const kotlinEnum = (code: string, type: string) =>
  findInside(code, `enum class ${type}\\([^{]*\\{([^;}]*)`, /\("(\w+)"\)/);

const kotlinReads = (type: string) =>
  findInside(alarm.kotlin, `\\.to${type}\\(\\) =([^]*?)^ {4}\\)`, /"(\w+)"/);

const kotlinWrites = (opening: string) =>
  findInside(alarm.kotlin, `${opening}toFields\\(.*\\): Fields =([^]*?)\\n\\n`, /"(\w+)" to /);

const swiftFields = (type: string) =>
  findInside(alarm.swift, `struct ${type}Record: Record \\{([^]*?)^\\}`, /@Field var (\w+)/);

/** Swift keeps these values as strings: it must spell each, and return or compare with no other. */
function expectSwiftValues(code: string, values: string[]) {
  const spelled = find(code, /(?<!AsyncFunction\()"(\w+)"/);
  const used = findInside(code, '(?:return |[=!]= )(\\[?"\\w+"(?:, "\\w+")*)', /"(\w+)"/);
  expect(spelled).toEqual(expect.arrayContaining(values));
  expect(values).toEqual(expect.arrayContaining(used));
}

describe.each([
  { name: 'SureriseAlarm', ...alarm },
  { name: 'SureriseStore', ...store },
])('$name', ({ name, binding, swift, kotlin }) => {
  describe.each([
    { language: 'Swift', code: swift },
    { language: 'Kotlin', code: kotlin },
  ])('in $language', ({ code }) => {
    test('has the name that the binding asks for', () => {
      expect(find(code, /\bName\("(\w+)"\)$/)).toEqual(
        find(binding, /requireNativeModule<\w+>\('(\w+)'\)/),
      );
    });

    test('has the functions of the binding', () => {
      expect(find(code, /AsyncFunction[^(]*\("(\w+)"\)/)).toEqual(
        members(binding, `${name}Module`),
      );
    });

    test('declares and sends the events of the binding', () => {
      const events = findInside(binding, 'type Events = (.*)', /(\w+)\(/);
      expect(find(code, /\bEvents\("(\w+)"\)/)).toEqual(events);
      expect(find(code, /sendEvent\("(\w+)"/)).toEqual(events);
    });
  });
});

test('the alarm binding has the calls of the scheduler port', () => {
  expect(sorted([...members(alarm.binding, 'SureriseAlarmModule'), 'onStopped'])).toEqual(
    members(app, 'AlarmScheduler'),
  );
});

describe('fields', () => {
  const IN = ['Ring', 'WallClock', 'RingTexts', 'Countdown'];
  const OUT = ['Ring', 'WallClock', 'RingTexts', 'PendingRing', 'JournalEntry'];

  test.each(sorted([...IN, ...OUT, 'Readiness']))('the binding declares those of %s', (type) => {
    expect(members(alarm.binding, type)).toEqual(appFields(type));
  });

  test.each(IN)('Kotlin reads those of %s', (type) => {
    expect(kotlinReads(type)).toEqual(appFields(type));
  });

  test.each(OUT)('Kotlin writes those of %s', (type) => {
    expect(kotlinWrites(`fun ${type}\\.`)).toEqual(appFields(type));
  });

  test('Kotlin writes those of Readiness', () => {
    expect(kotlinWrites('class Readiness\\([^]*?fun ')).toEqual(members(app, 'Readiness'));
  });

  test.each(['WallClock', 'RingTexts', 'Countdown', 'JournalEntry', 'Readiness'])(
    'Swift has those of %s',
    (type) => {
      expect(swiftFields(type)).toEqual(appFields(type));
    },
  );

  test('Swift has those of Ring and PendingRing in one record', () => {
    expect(swiftFields('Ring')).toEqual(members(app, '(?:Pending)?Ring'));
  });
});

describe('values', () => {
  const kinds = sorted([...RING_KINDS, 'test']);
  const actions = findInside(app, 'interface JournalEntry [^}]*action:(.*)', /'(\w+)'/);
  const permissions = union(app, 'Permission');
  const ownerships = union(app, 'Ownership');
  const results = union(app, 'PurchaseResult');

  test.each([
    { type: 'RingKind', values: kinds, ...alarm },
    { type: 'JournalAction', values: actions, ...alarm },
    { type: 'Permission', values: permissions, ...alarm },
    { type: 'Ownership', values: ownerships, ...store },
    { type: 'PurchaseResult', values: results, ...store },
  ])('the binding and Kotlin have those of $type', ({ type, values, binding, kotlin }) => {
    expect(union(binding, type)).toEqual(values);
    expect(kotlinEnum(kotlin, type)).toEqual(values);
  });

  test('the binding and Kotlin know every warning', () => {
    expect(union(alarm.binding, 'ReadinessWarning')).toEqual(sorted(READINESS_WARNINGS));
    expect(kotlinEnum(alarm.kotlin, 'SystemSetting')).toEqual(
      sorted([...READINESS_WARNINGS, ...union(app, 'SystemSetting')]),
    );
  });

  test('the Swift alarm module uses the app’s words and no others', () => {
    const androidOnly = ['fullScreen', 'doNotDisturb', 'battery'];
    const warnings = READINESS_WARNINGS.filter((warning) => !androidOnly.includes(warning));
    expectSwiftValues(alarm.swift, [...kinds, ...actions, ...permissions, ...warnings]);
  });

  test('the Swift store module uses the app’s words and no others', () => {
    expectSwiftValues(store.swift, [...ownerships, ...results]);
  });

  test('the notice that the app dismisses is the one that Swift posts', () => {
    const [identifier] = find(codeIn('client/adapters', '.ios.ts'), /CHECK_NOTICE = '(.*)'/);
    expect(alarm.swift).toContain(`"${identifier}"`);
  });
});

describe('error codes', () => {
  test('both alarm modules have the refusals of the port', () => {
    expect(kotlinEnum(alarm.kotlin, 'Refusal')).toEqual(sorted(REFUSALS));
    expect(findInside(alarm.swift, 'enum Refusal: ([^]*?)^\\}', /case \w+ = "(\w+)"/)).toEqual(
      sorted(REFUSALS),
    );
  });

  test('both store modules fail with StoreUnavailable', () => {
    expect(find(store.kotlin, /CodedException\("(\w+)"/)).toEqual(['StoreUnavailable']);
    expect(find(store.swift, /code: "(\w+)"/)).toEqual(['StoreUnavailable']);
  });
});
