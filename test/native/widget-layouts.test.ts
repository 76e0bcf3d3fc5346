import { transformFileSync } from '@babel/core';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import vm from 'node:vm';
import { WIDGET_STATES } from '../support/widget-states';
import { listMatches, PROJECT_ROOT, readProjectFile, readSources } from './sources';

const PACKAGE = 'node_modules/expo-widgets';
const STATE_NAMES = Object.keys(WIDGET_STATES);

/** Returns the source text that Babel substitutes for a 'widget' function. */
function compileLayout(path: string): string {
  const caller = {
    name: 'metro',
    bundler: 'metro',
    platform: 'ios',
    engine: 'hermes',
    isDev: false,
  };
  const { code } = transformFileSync(join(PROJECT_ROOT, path), { caller, envName: 'production' });
  const returnLayout = (_name, layout) => layout;
  const exports = {};
  vm.runInNewContext(code, {
    exports,
    require: () => ({ createWidget: returnLayout, createLiveActivity: returnLayout }),
  });
  return Object.values(exports)[0];
}

/** Evaluates a layout in the JavaScript runtime that expo-widgets embeds in the extension. */
function renderLayout(layoutSource: string, props, environment = {}) {
  const context = vm.createContext({});
  vm.runInContext(readProjectFile(`${PACKAGE}/bundle/build/ExpoWidgets.bundle`), context);
  context.__expoWidgetLayout = vm.runInContext(`(${layoutSource})`, context);
  return JSON.parse(
    JSON.stringify(context.__expoWidgetRender(props, { timestamp: 1, ...environment })),
  );
}

const listNodes = (node) =>
  node?.type ? [node, ...[node.props.children ?? []].flat(Infinity).flatMap(listNodes)] : [];
const listProps = (tree, ...names: string[]) =>
  listNodes(tree).flatMap(({ props }) => names.flatMap((name) => props[name] ?? []));
const listActions = (buttons) => buttons.map(({ target, url }) => target ?? url);

const widgetLayout = compileLayout('widgets/shift-widget.tsx');
const activityLayout = compileLayout('widgets/shift-activity.tsx');
const renderWidget = (snapshot, widgetFamily: string) =>
  renderLayout(widgetLayout, snapshot, { widgetFamily });

beforeAll(() => {
  execFileSync(process.execPath, [`${PACKAGE}/scripts/build-bundle.mjs`], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
});

describe.each(STATE_NAMES)('in the state %s', (state) => {
  let snapshot;
  beforeAll(async () => {
    snapshot = (await WIDGET_STATES[state]()).widget;
  });

  test('the medium widget has every button', () => {
    expect(listProps(renderWidget(snapshot, 'systemMedium'), 'target', 'destination')).toEqual(
      listActions(snapshot.buttons),
    );
  });

  test('the small widget has its share of the buttons', () => {
    expect(listProps(renderWidget(snapshot, 'systemSmall'), 'target', 'destination')).toEqual(
      listActions(snapshot.buttons.slice(0, snapshot.smallButtonCount)),
    );
  });

  test('the medium widget shows the status', () => {
    expect(listProps(renderWidget(snapshot, 'systemMedium'), 'text')).toContain(
      snapshot.statusText,
    );
  });

  test.each(['systemSmall', 'systemMedium'])(
    '%s has live timers only while time advances',
    (family) => {
      expect(listProps(renderWidget(snapshot, family), 'date')).toEqual(
        [snapshot.workedOriginUtc, snapshot.todayOriginUtc].filter(Boolean),
      );
    },
  );

  test('the Live Activity has every button', () => {
    expect(
      listProps(renderLayout(activityLayout, snapshot).banner, 'target', 'destination'),
    ).toEqual(listActions(snapshot.buttons));
  });

  test('the native renderer supports every view and modifier', () => {
    const trees = [
      renderWidget(snapshot, 'systemSmall'),
      renderWidget(snapshot, 'systemMedium'),
      ...Object.values(renderLayout(activityLayout, snapshot)),
    ];
    const usedNames = trees
      .flatMap(listNodes)
      .flatMap(({ type, props }) => [type, ...(props.modifiers ?? []).map(({ $type }) => $type)]);
    const swiftSource =
      readSources(`${PACKAGE}/ios`, /\.swift$/) +
      readSources('node_modules/@expo/ui/ios/Modifiers', /\.swift$/);
    const supportedNames = listMatches(swiftSource, /(?:case |register\()"(\w+)"/g);
    expect(usedNames.filter((name) => !supportedNames.includes(name))).toEqual([]);
  });
});

test('the placeholder entry, which has no props, asks to open the app', () => {
  expect(listProps(renderWidget({}, 'systemSmall'), 'text')).toEqual(['Open app to add a job']);
});

test('the patch makes widget buttons run in the app’s process', () => {
  expect(readProjectFile(`${PACKAGE}/ios/Widgets/AppIntent.swift`)).toMatch(
    /WidgetUserInteraction: LiveActivityIntent/,
  );
});
