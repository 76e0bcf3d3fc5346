import { randomUUID } from 'node:crypto';
import type { Files, PdfDocument, PickedFile, TextFile } from '../../lib/services/files';
import type { DeviceLocale, Services, System } from '../../lib/services/services';
import type { WidgetPublisher, WidgetTimeline } from '../../lib/services/widgets';
import { FakeNotifier } from '../../test/notifier.fake';
import { FakeBilling } from '../billing.fake';
import { createFaultyConnection, type FaultyConnection } from './faulty-connection';
import { ManualClock } from './manual-clock';
import { MemoryCommandInbox } from './memory-command-inbox';
import { openMemoryConnection } from './memory-connection';

export const IRISH_LOCALE: DeviceLocale = {
  languageTag: 'en-IE',
  regionCode: 'IE',
  currencyCode: 'EUR',
  decimalSeparator: '.',
  uses24HourClock: true,
  weekStart: 1,
};

export function createPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

class MemoryFiles implements Files {
  sharedTexts: TextFile[] = [];
  sharedPdfs: PdfDocument[] = [];
  fileToPick: PickedFile | null = null;

  async shareText(file: TextFile): Promise<void> {
    this.sharedTexts.push(file);
  }

  async sharePdf(document: PdfDocument): Promise<void> {
    this.sharedPdfs.push(document);
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.fileToPick;
  }

  async clearTemporaryFiles(): Promise<void> {
    this.sharedTexts = [];
    this.sharedPdfs = [];
  }
}

class MemoryWidgets implements WidgetPublisher {
  timeline: WidgetTimeline | null = null;
  jobs: { id: string; name: string }[] = [];

  async publishTimeline(timeline: WidgetTimeline): Promise<void> {
    this.timeline = timeline;
  }

  async publishJobs(jobs: { id: string; name: string }[]): Promise<void> {
    this.jobs = jobs;
  }
}

class MemorySystem implements System {
  appVersion = '0.0.0';
  launchLink: string | null = null;
  readonly openedPages: string[] = [];
  readonly foregroundListeners = new Set<() => void>();
  readonly linkListeners = new Set<(url: string) => void>();

  subscribeToForeground(listener: () => void): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  subscribeToLinks(listener: (url: string) => void): () => void {
    this.linkListeners.add(listener);
    return () => this.linkListeners.delete(listener);
  }

  async getLaunchLink(): Promise<string | null> {
    return this.launchLink;
  }

  async openAppSettings(): Promise<void> {
    this.openedPages.push('app-settings');
  }

  async openStoreSubscriptions(): Promise<void> {
    this.openedPages.push('store-subscriptions');
  }

  playHaptic(): void {}

  hideSplashScreen(): void {}
}

export interface HeadlessServices extends Services {
  connection: FaultyConnection;
  clock: ManualClock;
  notifier: FakeNotifier;
  billing: FakeBilling;
  files: MemoryFiles;
  widgets: MemoryWidgets;
  system: MemorySystem;
  commandInbox: MemoryCommandInbox;
}

/** A whole phone in memory, for tests, benchmarks and the command line. It outlives a runtime. */
export function createHeadlessServices(
  now: number,
  timeZone: string,
  locale = IRISH_LOCALE,
): HeadlessServices {
  const clock = new ManualClock(now, timeZone);
  const connection = createFaultyConnection(openMemoryConnection);
  return {
    connection,
    openConnection: async () => connection,
    createId: randomUUID,
    getLocale: () => locale,
    clock,
    system: new MemorySystem(),
    notifier: new FakeNotifier(clock),
    exactAlarms: { getStatus: () => 'notRequired', openSettings: () => undefined },
    billing: new FakeBilling(clock),
    files: new MemoryFiles(),
    widgets: new MemoryWidgets(),
    commandInbox: new MemoryCommandInbox(),
    DateTimePicker: () => null,
  };
}
