import { randomUUID } from 'node:crypto';

import { exportBackup, importBackup, pickBackup } from '@/lib/actions/backup';
import { saveFeeding } from '@/lib/actions/feedings';
import { saveFertilizer } from '@/lib/actions/fertilizers';
import { saveGroup } from '@/lib/actions/groups';
import { moveNextFeeding } from '@/lib/actions/next-feeding';
import { turnRemindersOn } from '@/lib/actions/reminders';
import { saveSchedule } from '@/lib/actions/schedules';
import { listFeedingsOn } from '@/lib/db/history';
import { createStorage } from '@/lib/db/storage';
import { draftForEdit, draftForNewFeeding } from '@/lib/forms/feeding-draft';
import { toScheduleForm } from '@/lib/forms/forms';
import { createGarden } from '@/lib/garden';
import { MemoryReminders } from '@/lib/reminders/in-memory';
import { noticeFor, reminderStatus } from '@/lib/reminders/status';
import { duePairsOn } from '@/lib/rules/due-pairs';
import { schedulesFor } from '@/lib/rules/garden-state';
import { dueSoon, gatherRounds } from '@/lib/rules/rounds';
import { momentAt } from '@/lib/time/clock';
import { createZone } from '@/lib/time/zone';

import { FakeFiles } from './fake-files';
import { NodeFiles } from './node-sqlite';

const noProgress = () => {};

export function valueOf(result) {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.refusal)}`);
  return result.value;
}

/**
 * The app's core on real SQLite, with the OS faked. It is 09:00 on 2026-03-10 in India unless said otherwise.
 * Helpers use a group's or fertilizer's first name as its id, and wait for the reminders to be rebuilt.
 */
export class Phone extends FakeFiles {
  zone;
  now;
  files;
  services;
  garden;
  report;
  reminders = new MemoryReminders();
  /** The tables of each write that screens were told of. */
  changes: string[][] = [];
  errors: unknown[] = [];

  /** A phone on which the app has not been opened yet. */
  constructor({
    zone = 'Asia/Kolkata',
    date = '2026-03-10',
    time = '09:00',
    file = ':memory:',
    permission = 'unasked',
  } = {}) {
    super();
    this.zone = createZone(zone);
    this.now = this.zone.instantOf(date, time);
    this.files = new NodeFiles(file);
    this.reminders.permission = permission;
  }

  static async start({ language = 'en', ...options } = {}) {
    const phone = new Phone(options);
    await phone.launch(language);
    return phone;
  }

  /** Roses and Herbs, a 14-day Liquid feed, and reminders on. */
  static async planted(options = {}) {
    const phone = await Phone.start(options);
    await phone.addGroup('Roses');
    await phone.addGroup('Herbs');
    await phone.addFertilizer('Liquid feed', 14);
    await phone.act(turnRemindersOn);
    return phone;
  }

  /** A new process on the same database and the same OS. */
  async launch(language = 'en') {
    const clock = () => momentAt(this.now, this.zone);
    this.services = {
      storage: createStorage(this.files, language, clock),
      reminders: this.reminders,
      clock,
      newId: randomUUID,
      logError: (error) => this.errors.push(error),
      ...this.fileServices(),
    };
    this.garden = createGarden(this.services, await this.services.storage.open(), {
      onChange: async (tables) => this.changes.push([...tables]),
      onDamage: (error) => this.errors.push(error),
      async whenDrawn() {},
      onReport: (report) => (this.report = report),
    });
    await this.garden.rebuildReminders();
  }

  get connection() {
    return this.files.connection;
  }

  get today() {
    return this.garden.clock().today;
  }

  /** Waits for the work under way without asking for a rebuild, so a write that forgot its own is caught. */
  settle() {
    return new Promise((resolve) => setImmediate(resolve));
  }

  async act(action, ...args) {
    const value = await action(this.garden, ...args);
    await this.settle();
    return value;
  }

  /** Moves the clock with the app closed, and gives the notifications that fired. */
  waitUntil(date, time = '09:00') {
    this.now = this.zone.instantOf(date, time);
    return this.reminders.deliverDue(this.now);
  }

  addGroup(name, changes = {}) {
    return this.act(saveGroup, {
      id: name,
      name,
      color: '#4F9B5D',
      plantCount: '',
      feedingMonths: null,
      notes: '',
      ...changes,
    });
  }

  addFertilizer(name, cycleDays, changes = {}) {
    const dose = { type: 'liquid', dosageAmount: '10', dosageUnit: 'ml', dosagePer: null };
    const form = { id: name, name, ...dose, cycleDays: String(cycleDays ?? ''), photoUri: null, notes: '' };
    return this.act(saveFertilizer, { ...form, feedingMonths: null, ...changes });
  }

  async draft(groupIds, date = this.today, fertilizerId = 'Liquid feed') {
    return draftForNewFeeding(randomUUID(), this.garden.clock(), await this.garden.state(), {
      fertilizerId,
      groupIds,
      date,
    });
  }

  /** Saves the pair's editor with these fields changed. */
  async editSchedule(groupId, changes, fertilizerId = 'Liquid feed') {
    const stored = schedulesFor((await this.garden.state()).schedules, fertilizerId)(groupId);
    return this.act(saveSchedule, { ...toScheduleForm(stored), ...changes });
  }

  /** Answers the "Next feeding" sheet with a date or a shortcut. */
  plan(groupIds, when, fertilizerId = 'Liquid feed', otherRounds = []) {
    const [date, shortcut] = /^[a-z]/.test(when ?? '') ? [null, when] : [when, undefined];
    const form = { fertilizerId, groupIds, date, otherRounds, wholeDay: otherRounds.length > 0 };
    return this.act(moveNextFeeding, form, shortcut);
  }

  move({ groupId, fertilizerId }, when) {
    return this.plan([groupId], when, fertilizerId);
  }

  /** Gives the feeding's id. */
  async feed(groupIds, date = this.today, fertilizerId = 'Liquid feed') {
    const draft = await this.draft(groupIds, date, fertilizerId);
    valueOf(await this.act(saveFeeding, draft));
    return draft.id;
  }

  async openEdit(id) {
    const { date } = this.rows('feedingEvents').find((row) => row.id === id);
    return draftForEdit((await this.feedingsOn(date)).find((feeding) => feeding.id === id));
  }

  async edit(id, changes) {
    return this.act(saveFeeding, { ...(await this.openEdit(id)), ...changes });
  }

  async exportFile() {
    await this.act(exportBackup, noProgress);
    return new TextDecoder().decode(this.exported.content);
  }

  /** Takes bytes, text or an object. */
  async importFile(file) {
    const text = typeof file === 'string' || ArrayBuffer.isView(file) ? file : JSON.stringify(file);
    this.fileToPick = Buffer.from(text);
    const picked = await this.act(pickBackup, noProgress);
    if (picked.ok) await this.act(importBackup, picked.value, noProgress);
    return picked;
  }

  rows(table) {
    return this.connection.dump()[table];
  }

  schedule(groupId = 'Roses', fertilizerId = 'Liquid feed') {
    return this.rows('schedules').find((row) => row.groupId === groupId && row.fertilizerId === fertilizerId);
  }

  feedingsOn(date) {
    return this.garden.read((sql) => listFeedingsOn(sql, date));
  }

  async settings() {
    return (await this.garden.state()).settings;
  }

  async duePairs() {
    return duePairsOn(await this.garden.state(), this.today);
  }

  async dueDate(groupId = 'Roses', fertilizerId = 'Liquid feed') {
    const pairs = await this.duePairs();
    return (
      pairs.find((pair) => pair.groupId === groupId && pair.fertilizerId === fertilizerId)?.dueDate ?? null
    );
  }

  async dueSoon() {
    return dueSoon(await this.duePairs(), this.today);
  }

  async rounds() {
    return gatherRounds(await this.dueSoon(), this.today);
  }

  async notice() {
    return noticeFor(await this.garden.state(), this.status.state, this.garden.clock());
  }

  get pendingDates() {
    return this.reminders.pending.map(({ date }) => date);
  }

  get status() {
    return reminderStatus(this.report, this.garden.clock());
  }
}

export const ROSES = { groupId: 'Roses', fertilizerId: 'Liquid feed' };
