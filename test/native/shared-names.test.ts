import { commandFileSchema } from '../../lib/actions/commands/read-commands';
import { COMMAND_SOURCES, COMMAND_VERBS, parseCommandTarget } from '../../lib/domain/command';
import { WIDGET_STATES } from '../support/widget-states';
import { listFiles, listMatches, readProjectFile, readSources } from './sources';

// No compiler checks the strings that cross between TypeScript, Swift, Kotlin and XML.
const appSwift = readSources('native/ios', /\.swift$/);
const widgetKotlin = readSources('modules/shift-widget', /\.kt$/);
const widgetXml = readSources('modules/shift-widget', /\.xml$/);
const billingSwift = readSources('modules/store-billing', /\.swift$/);
const billingKotlin = readSources('modules/store-billing', /\.kt$/);
const platformSource = readSources('lib/platform', /\.tsx?$/);
const commandKeys = Object.keys(commandFileSchema.shape).sort();

describe.each([
  ['lib/platform/ios-module.ts', 'Swift', appSwift, []],
  ['lib/platform/android-module.ts', 'Kotlin', widgetKotlin, []],
  ['lib/platform/store-module.ts', 'Swift', billingSwift, ['acknowledge']],
  ['lib/platform/store-module.ts', 'Kotlin', billingKotlin, []],
])('%s and its %s module', (path, _language, nativeSource, omittedFunctions) => {
  const source = readProjectFile(path);

  test('have the same name', () => {
    expect(listMatches(nativeSource, / Name\("(\w+)"\)/g)).toEqual(
      listMatches(source, /requireNativeModule<\w+>\('(\w+)'\)/g),
    );
  });

  test('have the same functions', () => {
    const expected = listMatches(source, /^ {2}(\w+)\??\(/gm).filter(
      (name) => name !== 'addListener' && !omittedFunctions.includes(name),
    );
    expect(listMatches(nativeSource, /Function\("(\w+)"\)/g)).toEqual(expected);
  });

  test('have the same events', () => {
    expect(listMatches(nativeSource, /(?:Events|sendEvent)\("(\w+)"/g)).toEqual(
      listMatches(source, /eventName: '(\w+)'/g),
    );
  });
});

test.each([
  ['pending-commands', appSwift],
  ['jobs.json', appSwift],
  ['pending-commands', widgetKotlin],
  ['shift-command', widgetKotlin],
  ['running-shift', widgetKotlin],
])('"%s" is the same on both sides (%#)', (name, nativeSource) => {
  expect([nativeSource.includes(`"${name}"`), platformSource.includes(`'${name}'`)]).toEqual([
    true,
    true,
  ]);
});

test('Swift writes the keys of a command file', () => {
  expect(listMatches(/let command: .*/.exec(appSwift)[0], /"(\w+)":/g)).toEqual(commandKeys);
});

test('Kotlin writes the keys of a command file', () => {
  expect(listMatches(widgetKotlin, /\.put\("(\w+)"/g)).toEqual(commandKeys);
});

test('native code uses every command source', () => {
  expect(
    listMatches(appSwift + widgetKotlin, /(?:source: |persistCommand\(.*, )"(\w+)"\)/g),
  ).toEqual([...COMMAND_SOURCES].sort());
});

test('the App Intents send every verb', () => {
  const verbs = listMatches(appSwift, /sendCommand\("(\w+::)/g).map(
    (target) => parseCommandTarget(target).verb,
  );
  expect(verbs).toEqual([...COMMAND_VERBS].sort());
});

test('the App Intents read keys and statuses that a reply has', () => {
  const replyType = readProjectFile('lib/services/command-inbox.ts');
  const names = listMatches(appSwift, /(?:reply\[|\] == )"(\w+)"/g);
  expect(names.filter((name) => replyType.includes(name))).toEqual([
    'confirmTarget',
    'confirmationRequired',
    'jobRequired',
    'status',
    'text',
  ]);
});

test('Kotlin reads only keys that a snapshot has', async () => {
  const [{ widget: running }, { widget: expired }] = [
    await WIDGET_STATES.running(),
    await WIDGET_STATES.expired(),
  ];
  const keys = [running, running.buttons[0], expired.buttons[0]].flatMap(Object.keys);
  expect(keys).toEqual(expect.arrayContaining(listMatches(widgetKotlin, /json\.\w+\("(\w+)"\)/g)));
});

test('the Android widget has the snapshot’s colours', async () => {
  const { colors } = (await WIDGET_STATES.idle()).widget;
  for (const [name, color] of Object.entries(colors)) {
    const argb = `#${color.slice(7)}${color.slice(1, 7)}`;
    expect(widgetXml).toContain(`<color name="shift_${name}">${argb}</color>`);
  }
});

test('every resource that Kotlin or a layout names exists', () => {
  const files = listFiles(['modules/shift-widget'], /res\/.*\.xml$/);
  const definedNames = [
    ...listMatches(widgetXml, /(?:name="|@\+id\/)(shift_\w+)/g),
    ...listMatches(files.join('\n'), /(shift_\w+)\.xml/g),
  ];
  expect(definedNames).toEqual(
    expect.arrayContaining(
      listMatches(widgetKotlin + widgetXml, /(?:R\.\w+\.|@\w+\/)(shift_\w+)/g),
    ),
  );
});

test('every component in the Android manifest has a class', () => {
  expect(listMatches(widgetKotlin, /class (\w+)/g)).toEqual(
    expect.arrayContaining(listMatches(widgetXml, /android:name="\.(\w+)"/g)),
  );
});

test.each([
  ['Swift', listMatches(billingSwift, /return "(\w+)"/g)],
  ['Kotlin', listMatches(billingKotlin, /(?:->|else|return|isPaid\)\)) "(\w+)"/g)],
])('%s returns only known purchase statuses', (_language, statuses) => {
  const [statusType] = /type PurchaseStatus =.*?;/s.exec(platformSource);
  expect(statuses).toHaveLength(6);
  expect(listMatches(statusType, /'(\w+)'/g)).toEqual(expect.arrayContaining(statuses));
});
