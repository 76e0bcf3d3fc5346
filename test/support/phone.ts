import {
  createHeadlessServices,
  createPickedFile,
  IRISH_LOCALE,
  type HeadlessServices,
} from '../../dev/stand-ins/headless-services';
import type { Action } from '../../lib/actions/action';
import { resumeShift, startBreak } from '../../lib/actions/break-shift';
import { loadSegments, ALL_DAYS } from '../../lib/actions/queries';
import { createRuntime, type Runtime } from '../../lib/actions/runtime';
import { startRuntime } from '../../lib/actions/start-runtime';
import { startShift } from '../../lib/actions/start-shift';
import { stopShift } from '../../lib/actions/stop-shift';
import { insertJobs } from '../../lib/db/jobs';
import { updateSettings } from '../../lib/db/settings';
import { insertShifts, listAllShifts } from '../../lib/db/shifts';
import type { CommandSource } from '../../lib/domain/command';
import type { Job } from '../../lib/domain/job';
import type { Settings } from '../../lib/domain/settings';
import type { DeviceLocale } from '../../lib/services/services';
import { BERLIN, createJob, createShift, parseTime, type ShiftOptions } from './builders';

const TABLES = ['jobs', 'shifts', 'breaks', 'settings', 'commands', 'limit_alerts'];

export interface PhoneOptions {
  now?: string;
  timeZone?: string;
  locale?: Partial<DeviceLocale>;
}

/** SQLite in memory is synchronous, so all pending work finishes before the next macrotask. */
export function flushTasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The real runtime on real SQLite, with stand-ins for the rest of the device. */
export class Phone {
  runtime: Runtime;
  private stopRuntime = () => {};

  private constructor(readonly services: HeadlessServices) {}

  static async launch({ now = '09:00', timeZone = BERLIN, locale }: PhoneOptions = {}) {
    const phone = new Phone(
      createHeadlessServices(parseTime(now, timeZone), timeZone, { ...IRISH_LOCALE, ...locale }),
    );
    phone.services.notifier.status = 'granted';
    await phone.relaunch();
    return phone;
  }

  get overview() {
    return this.runtime.store.getState().overview;
  }

  get widget() {
    return this.services.widgets.timeline[0];
  }

  /** Ends the process. The database, the notifications and the command files remain. */
  kill() {
    this.stopRuntime();
  }

  async relaunch() {
    this.kill();
    // The old runtime shares the connection, so it must be idle before the new one starts.
    await flushTasks();
    this.runtime = createRuntime(this.services);
    this.stopRuntime = startRuntime(this.runtime);
    await this.runtime.query(async () => undefined).catch(() => undefined);
    await flushTasks();
  }

  async setTime(text: string) {
    this.services.clock.setNow(parseTime(text, this.services.clock.timeZone));
    await flushTasks();
  }

  async advanceMs(durationMs: number) {
    this.services.clock.setNow(this.services.clock.getNow() + durationMs);
    await flushTasks();
  }

  async enterForeground() {
    this.services.system.foregroundListeners.forEach((listener) => listener());
    await flushTasks();
  }

  async changeZone(timeZone: string) {
    this.services.clock.timeZone = timeZone;
    await this.enterForeground();
  }

  async execute<Input, Output>(action: Action<Input, Output>, input: Input) {
    const result = await this.runtime.execute(action, input);
    await flushTasks();
    return result;
  }

  /** Like `execute`, for a step that must succeed. */
  async run<Input, Output>(action: Action<Input, Output>, input: Input): Promise<Output> {
    const result = await this.execute(action, input);
    if (!result.ok) throw new Error(`Action refused: ${JSON.stringify(result.error)}`);
    return result.value;
  }

  async addJob(fields: Partial<Job> = {}) {
    const job = createJob(fields);
    await this.run(({ orm }) => insertJobs(orm, [job]), null);
    return job;
  }

  async addShift(job: Job, start: string, end: string | null, options: ShiftOptions = {}) {
    const shift = createShift(start, end, {
      job,
      timeZone: this.services.clock.timeZone,
      ...options,
    });
    await this.run(({ orm }) => insertShifts(orm, [shift]), null);
    return shift;
  }

  setSettings(changes: Partial<Settings>) {
    return this.run(({ orm }) => updateSettings(orm, changes), null);
  }

  endTrial() {
    return this.setSettings({ firstLaunchUtc: this.services.clock.getNow() - 31 * 86_400_000 });
  }

  async start(job: Job) {
    return (await this.run(startShift, { jobId: job.id })).shift;
  }

  takeBreak() {
    return this.run(startBreak, this.overview.activeShift.id);
  }

  resume() {
    return this.run(resumeShift, this.overview.activeShift.id);
  }

  stop() {
    return this.run(stopShift, { shiftId: this.overview.activeShift.id });
  }

  createCommand(target: string, source: CommandSource = 'widget') {
    return {
      id: this.services.createId(),
      source,
      target,
      issuedAtMs: this.services.clock.getNow(),
    };
  }

  async sendCommand(target: string, source: CommandSource = 'widget') {
    const reply = await this.services.commandInbox.send(this.createCommand(target, source));
    await flushTasks();
    return reply;
  }

  /** Sends the target that the published widget's button holds. */
  pressWidgetButton(label: string) {
    return this.sendCommand(this.widget.buttons.find((button) => button.label === label).target);
  }

  offerFile(name: string, content: string | Uint8Array) {
    this.services.files.fileToPick = createPickedFile(name, Buffer.from(content));
  }

  listShifts() {
    return this.runtime.query(({ orm }) => listAllShifts(orm));
  }

  listSegments(range = ALL_DAYS) {
    return this.runtime.query((scope) => loadSegments(scope, { range, jobIds: null }));
  }

  /** Returns the limit alerts' times, in order. */
  listScheduledAlertTimes() {
    return [...this.services.notifier.scheduled.values()]
      .filter(({ id }) => id.startsWith('limit:'))
      .map(({ atMs }) => atMs)
      .sort((first, second) => first - second);
  }

  listFiredAlerts() {
    return this.services.notifier.fired.filter(({ id }) => id.startsWith('limit:'));
  }

  async dumpTables(tables = TABLES) {
    const dump = {};
    for (const table of tables)
      dump[table] = await this.services.connection.queryRows(
        `select * from ${table} order by id`,
        [],
      );
    return dump;
  }

  failStatements(pattern: RegExp, message = 'disk I/O error') {
    this.services.connection.beforeStatement = (sql) => {
      if (pattern.test(sql)) throw new Error(message);
    };
  }

  repairStorage() {
    this.services.connection.beforeStatement = null;
  }
}
