import assert from 'node:assert';
import { createRandom, type RandomInteger } from '../../dev/sample-data/builders';
import { resumeShift, startBreak } from '../../lib/actions/break-shift';
import { deleteShift } from '../../lib/actions/delete-shift';
import { saveShift } from '../../lib/actions/save-shift';
import { startShift } from '../../lib/actions/start-shift';
import { stopShift } from '../../lib/actions/stop-shift';
import { undoAction } from '../../lib/actions/undo';
import { completeShift, createRunningShift } from '../../lib/domain/shift-transitions';
import { validateShift } from '../../lib/domain/shift-validation';
import { Phone } from '../support/phone';
import { ShiftModel } from './shift-model';

const HOUR_MS = 3_600_000;
const TIME_ZONES = ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'];
export const SESSION_ACTION_COUNT = 250;

const toSortedJson = (shifts) => shifts.map((shift) => JSON.stringify(shift)).sort();
const toModelShift = ({ jobId, startUtc, endUtc, breaks }) => ({
  jobId,
  start: startUtc,
  end: endUtc,
  breaks: breaks.map((item) => [item.startUtc, item.endUtc]),
});

/** Applies the same random steps to the app and to `ShiftModel`, and compares them after each. */
class StressSession {
  private readonly model = new ShiftModel();
  private storedShifts = [];

  constructor(
    private readonly phone: Phone,
    private readonly random: RandomInteger,
  ) {}

  private get now() {
    return this.phone.services.clock.getNow();
  }

  private get activeId() {
    return this.phone.overview.activeShift?.id ?? 'none';
  }

  async runStep() {
    const { model, phone } = this;
    await this.moveClock();
    const { now, activeId: shiftId } = this;
    const job = this.pick(phone.overview.jobs);
    const pastUtc = now - this.random(40 * HOUR_MS);
    await this.pick([
      () => this.runAction(startShift, { jobId: job.id }, () => model.start(job.id, now)),
      () =>
        this.runAction(startShift, { jobId: job.id, stop: { shiftId } }, () =>
          model.active ? model.switchJob(job.id, now) : model.start(job.id, now),
        ),
      () => this.runAction(startBreak, shiftId, () => model.takeBreak(now)),
      () => this.runAction(resumeShift, shiftId, () => model.resume(now)),
      () => this.runAction(stopShift, { shiftId }, () => model.stop(now, 14 * HOUR_MS - 1)),
      () =>
        this.runAction(stopShift, { shiftId, endUtc: pastUtc }, () => model.stopAt(pastUtc, now)),
      () => this.runCommand(`start::${job.id}`, () => model.start(job.id, now)),
      () => this.runCommand(`break:${shiftId}:`, () => model.takeBreak(now)),
      () => this.runCommand(`resume:${shiftId}:`, () => model.resume(now)),
      () => this.runCommand(`stop:${shiftId}:`, () => model.stop(now)),
      () => this.addManualShift(job, pastUtc),
      () => this.editStoredShift(),
    ])();
    await this.compare();
  }

  private pick(items) {
    return items[this.random(items.length)];
  }

  private async moveClock() {
    const { phone } = this;
    const roll = this.random(100);
    if (roll < 3) await phone.relaunch();
    else if (roll < 6) await phone.changeZone(this.pick(TIME_ZONES));
    else if (roll < 11) await phone.advanceMs(-this.random(30 * HOUR_MS));
    else if (roll < 13) await phone.advanceMs(this.random(200 * HOUR_MS));
    else if (roll < 90) await phone.advanceMs(this.random(3 * HOUR_MS));
  }

  /** One step in eight has a failing statement. Returns a function that ends the fault. */
  private injectFault() {
    let remainingCount = this.random(8) === 0 ? this.random(20) : Infinity;
    this.phone.services.connection.beforeStatement = () => {
      if (remainingCount-- === 0) throw new Error('disk I/O error');
    };
    return async () => {
      this.phone.repairStorage();
      if (remainingCount < 0) await this.phone.relaunch();
    };
  }

  private async runAction(action, input, applyToModel: () => boolean) {
    const endFault = this.injectFault();
    const result = await this.phone.execute(action, input);
    await endFault();
    if (result.error?.code === 'storage') return;

    const shiftsBefore = structuredClone(this.model.shifts);
    assert.equal(result.ok, applyToModel(), `${action.name} gave ${JSON.stringify(result)}`);
    const undo =
      action === deleteShift ? result.value : (result.value?.undo ?? result.value?.stopped?.undo);
    if (undo && this.random(4) === 0) {
      await this.phone.run(undoAction, undo);
      this.model.shifts = shiftsBefore;
    }
  }

  /** A command must take effect once, whether it is prompt, late, replayed or interrupted. */
  private async runCommand(target: string, applyToModel: () => boolean) {
    const { phone } = this;
    const command = phone.createCommand(target);
    applyToModel();
    if (this.random(5) === 0) {
      phone.kill();
      phone.services.commandInbox.write(command);
      await phone.advanceMs(this.random(5 * HOUR_MS));
      return phone.relaunch();
    }
    const endFault = this.injectFault();
    await phone.services.commandInbox.send(command);
    await endFault();
    if (this.random(5) === 0) await phone.services.commandInbox.send(command);
  }

  private addManualShift(job, startUtc: number) {
    const endUtc = startUtc + 1 + this.random(5 * HOUR_MS);
    const shift = completeShift(
      createRunningShift(this.phone.services.createId(), job, startUtc, 'UTC'),
      endUtc,
      'UTC',
    );
    return this.runAction(saveShift, { shift, original: null }, () =>
      this.model.add(job.id, startUtc, endUtc, this.now),
    );
  }

  private async editStoredShift() {
    const original = this.pick(this.storedShifts);
    if (!original) return;
    const modelShift = this.model.shifts.find(
      ({ jobId, start, end }) =>
        jobId === original.jobId && start === original.startUtc && end === original.endUtc,
    );
    if (original.endUtc === null || this.random(2) === 0)
      return this.runAction(deleteShift, original.id, () => this.model.remove(modelShift));
    const endUtc = original.endUtc + 1 + this.random(3 * HOUR_MS);
    return this.runAction(saveShift, { shift: { ...original, endUtc }, original }, () =>
      this.model.extend(modelShift, endUtc, this.now),
    );
  }

  private async compare() {
    const { phone } = this;
    this.storedShifts = await phone.listShifts();
    assert.deepEqual(
      toSortedJson(this.storedShifts.map(toModelShift)),
      toSortedJson(this.model.shifts),
    );
    assert.deepEqual(this.storedShifts.flatMap(validateShift), []);
    const activeShifts = this.storedShifts.filter(({ endUtc }) => endUtc === null);
    assert.deepEqual(
      activeShifts.map(({ id }) => id),
      [phone.widget.runningShiftId].filter(Boolean),
    );
    assert.equal(phone.services.commandInbox.files.size, 0);
    if (activeShifts[0]?.state !== 'running') assert.deepEqual(phone.listScheduledAlertTimes(), []);
  }
}

/** Rejects at the first step after which the app and the model differ. Returns the shift count. */
export async function runStressSession(seed: number) {
  const phone = await Phone.launch();
  await phone.setSettings({ firstLaunchUtc: Date.UTC(2100, 0) });
  for (const name of ['Cafe', 'Bar', 'Shop']) await phone.addJob({ name, limitDailyMin: 300 });
  const session = new StressSession(phone, createRandom(seed * 7919));
  for (let step = 0; step < SESSION_ACTION_COUNT; step++) {
    await session.runStep().catch((cause) => {
      throw new Error(
        `The app and the model differ at seed ${seed}, step ${step}: ${cause.message}`,
        { cause },
      );
    });
  }
  return (await phone.listShifts()).length;
}
