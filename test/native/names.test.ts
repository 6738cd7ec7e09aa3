/** No compiler sees both ends of the bridge, so the names on each side are compared as text. */

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ANDROID_ONLY = ['hideOverLock', 'playTone', 'stopTone'];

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

const union = (code: string, type: string) => findInside(code, `type ${type} =([^;]*)`, /'(\w+)'/);

const kotlinEnum = (code: string, type: string) =>
  findInside(code, `enum class ${type}\\([^{]*\\{([^;}]*)`, /\("(\w+)"\)/);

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
    { language: 'Swift', code: swift, lacks: ANDROID_ONLY },
    { language: 'Kotlin', code: kotlin, lacks: [] },
  ])('in $language', ({ code, lacks }) => {
    test('has the name that the binding asks for', () => {
      expect(find(code, /\bName\("(\w+)"\)$/)).toEqual(
        find(binding, /requireNativeModule<\w+>\('(\w+)'\)/),
      );
    });

    test('has the functions of the binding', () => {
      expect(find(code, /AsyncFunction[^(]*\("(\w+)"\)/)).toEqual(
        members(binding, `${name}Module`).filter((member) => !lacks.includes(member)),
      );
    });

    test('declares and sends the events of the binding', () => {
      const events = findInside(binding, 'type Events = (.*)', /(\w+)\(/);
      expect(find(code, /\bEvents\("(\w+)"\)/)).toEqual(events);
      expect(find(code, /sendEvent\("(\w+)"/)).toEqual(events);
    });
  });
});

/** The alarm cores' own values cross the bridge in the tests that run them. */
describe('the store modules', () => {
  const ownerships = union(app, 'Ownership');
  const results = union(app, 'PurchaseResult');

  test.each([
    { type: 'Ownership', values: ownerships },
    { type: 'PurchaseResult', values: results },
  ])('have the values of $type in the binding and in Kotlin', ({ type, values }) => {
    expect(union(store.binding, type)).toEqual(values);
    expect(kotlinEnum(store.kotlin, type)).toEqual(values);
  });

  test('use the app’s words and no others in Swift', () => {
    expectSwiftValues(store.swift, [...ownerships, ...results]);
  });

  test('fail with StoreUnavailable', () => {
    expect(find(store.kotlin, /CodedException\("(\w+)"/)).toEqual(['StoreUnavailable']);
    expect(find(store.swift, /code: "(\w+)"/)).toEqual(['StoreUnavailable']);
  });
});

test('the app and the widget describe the Live Activity alike', () => {
  const read = (folder) =>
    readFileSync(path.join(__dirname, '../..', folder, 'CountdownAttributes.swift'), 'utf8');
  expect(read('targets/countdown')).toBe(read('modules/surerise-alarm/ios'));
});

test.each([
  ['ios/Core', '.swift', /^Foundation$/],
  ['android/src/main/java/app/surerise/alarm/core', '.kt', /^(java|kotlin)\./],
])('%s imports nothing of its platform', (folder, extension, allowed) => {
  const imports = find(codeIn(`modules/surerise-alarm/${folder}`, extension), /^import (.*)/);
  expect(imports.filter((name) => !allowed.test(name))).toEqual([]);
});
