import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppProviders } from '../../app/AppProviders';
import { Button } from '../../components/ui/Button';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Footnote, Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useClockValue, useFormatter, useRuntimeState } from '../../hooks/runtime-context';
import { parseLink } from '../../lib/actions/app-request';
import { deleteAllData } from '../../lib/actions/delete-all-data';
import { formatCommandTarget } from '../../lib/domain/command';
import { ENTITLEMENTS } from '../../lib/domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/domain/time';
import { getLocalDay } from '../../lib/domain/time-zone';
import type { WidgetButton } from '../../lib/services/widgets';
import type { FakeNotifier } from '../../test/notifier.fake';
import type { DevTools } from '../dev-tools';
import { NO_ADJUSTMENT } from '../stand-ins/adjustable-clock';
import { ControlGroup } from './ControlGroup';
import { WidgetPreview } from './WidgetPreview';

const TIME_ZONES = ['Europe/Berlin', 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe'];

interface DevPanelProps {
  tools: DevTools;
  /** Present in the preview. A phone shows real notifications. */
  notifier?: FakeNotifier;
  onClose?(): void;
}

function mapControls<Key extends string>(
  keys: readonly Key[],
  handle: (key: Key) => unknown,
): Record<string, () => unknown> {
  return Object.fromEntries(keys.map((key) => [key, () => handle(key)]));
}

function ClockControls({ tools: { adjustClock, moveClock } }: DevPanelProps): ReactElement {
  const formatter = useFormatter();
  const timeZone = useRuntimeState((state) => state.overview?.timeZone ?? 'UTC');
  const timeText = useClockValue(
    (now) =>
      `${formatter.formatDay(getLocalDay(now, timeZone), 'shortWithYear')}, ${formatter.formatTime(now, timeZone)}`,
  );
  return (
    <>
      <ControlGroup
        title={`Clock · ${timeText}`}
        controls={{
          '−1 h': () => moveClock(-HOUR_MS),
          '+15 min': () => moveClock(15 * MINUTE_MS),
          '+1 h': () => moveClock(HOUR_MS),
          '+8 h': () => moveClock(8 * HOUR_MS),
          '+1 day': () => moveClock(DAY_MS),
          '+8 days': () => moveClock(8 * DAY_MS),
          Reset: () => adjustClock(NO_ADJUSTMENT),
        }}
      />
      <ControlGroup
        title="Time zone"
        selectedLabel={timeZone}
        controls={mapControls(TIME_ZONES, (zone) => adjustClock({ timeZone: zone }))}
      />
    </>
  );
}

function WidgetControls({ tools }: DevPanelProps): ReactElement {
  const { runtime, sendCommand } = tools;
  const snapshot = useStore(tools.store, (state) => state.snapshot);

  function pressButton({ target, url }: WidgetButton): void {
    if (target) void sendCommand('widget', target);
    if (url) runtime.store.setState({ request: parseLink(url) });
  }

  return (
    <ControlGroup
      title="Widget and voice"
      controls={{
        ...mapControls(['start', 'break', 'resume', 'stop', 'report'], (verb) =>
          sendCommand('voice', formatCommandTarget(verb)),
        ),
        'start “tutoring”': () =>
          sendCommand('voice', formatCommandTarget('start', '', 'tutoring')),
        'Android shortcut, unknown job': () =>
          sendCommand('shortcut', formatCommandTarget('start', '', 'unknown')),
        'stop, applied late': () =>
          sendCommand('widget', formatCommandTarget('stop'), 2 * MINUTE_MS),
      }}
    >
      {snapshot &&
        (['small', 'medium'] as const).map((size) => (
          <WidgetPreview key={size} snapshot={snapshot} size={size} onPress={pressButton} />
        ))}
    </ControlGroup>
  );
}

function StoreControls({ tools: { billing, setTrialAge } }: DevPanelProps): ReactElement {
  const entitlement = useRuntimeState((state) => state.overview?.settings.entitlement);
  return (
    <>
      <ControlGroup
        title="Trial"
        controls={{
          'Day 1': () => setTrialAge(0),
          '3 days left': () => setTrialAge(27),
          Ended: () => setTrialAge(31),
        }}
      />
      <ControlGroup
        title="Store entitlement"
        selectedLabel={entitlement}
        controls={mapControls(ENTITLEMENTS, (value) => billing.setEntitlement(value))}
      />
      <ControlGroup
        title="Next store call"
        controls={mapControls(['unreachable', 'refuse', 'cancel', 'pending'], (failure) =>
          billing.failNext(failure),
        )}
      />
      <ControlGroup
        title="Store connection"
        controls={{
          Normal: () => Object.assign(billing, { delayMs: 0, isOffline: false }),
          Slow: () => Object.assign(billing, { delayMs: 8000, isOffline: false }),
          Offline: () => Object.assign(billing, { delayMs: 0, isOffline: true }),
        }}
      />
    </>
  );
}

function PanelContent(props: DevPanelProps): ReactElement {
  const { tools, notifier, onClose } = props;
  const { loadScenario, runtime, store } = tools;
  const { events, storageMode } = useStore(store);
  return (
    <Screen>
      <ScrollContent>
        <Text variant="heading">Dev panel</Text>
        {onClose && <Button label="Close" onPress={onClose} />}
        <ControlGroup
          title="Data"
          controls={{
            'Three jobs, three months': () => loadScenario('mixedWork'),
            'Night shifts with pay rules': () => loadScenario('nightNurse'),
            'Extreme values': () => loadScenario('extremeValues'),
            'Ten years': () => loadScenario('tenYears'),
            Empty: () => deleteAllData(runtime),
            Gallery: () => store.setState({ isGalleryShown: true }),
          }}
        />
        <ClockControls {...props} />
        <Section title="Notifications and answers">
          <Footnote>{events.join('\n') || 'None yet.'}</Footnote>
        </Section>
        <WidgetControls {...props} />
        {notifier && (
          <ControlGroup
            title="Notification permission"
            controls={{
              ...mapControls(
                ['granted', 'denied', 'undetermined'],
                (status) => Object.assign(notifier, { status }) && runtime.synchronize(),
              ),
              'Tap the latest': () => notifier.tap(notifier.fired.at(-1)?.id ?? ''),
            }}
          />
        )}
        <StoreControls {...props} />
        <ControlGroup
          title="Storage"
          selectedLabel={storageMode}
          controls={mapControls(
            ['working', 'failingWrites', 'failingReads', 'slow'],
            tools.setStorageMode,
          )}
        />
      </ScrollContent>
    </Screen>
  );
}

export function DevPanel(props: DevPanelProps): ReactElement {
  return (
    <AppProviders runtime={props.tools.runtime}>
      <PanelContent {...props} />
    </AppProviders>
  );
}
