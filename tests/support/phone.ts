import { randomUUID } from 'node:crypto';

import { exportBackup, importBackup, pickBackup } from '@/lib/actions/backup';
import { saveFeeding } from '@/lib/actions/feedings';
import { saveFertilizer } from '@/lib/actions/fertilizers';
import { saveGroup } from '@/lib/actions/groups';
import { turnRemindersOn } from '@/lib/actions/reminders';
import { momentAt } from '@/lib/clock';
import { listFertilizers } from '@/lib/db/fertilizers';
import { listFeedingsOn } from '@/lib/db/history';
import { openDatabase } from '@/lib/db/open';
import { readSettings } from '@/lib/db/settings';
import { readDueOverview } from '@/lib/due';
import { draftForEdit, draftForNewFeeding } from '@/lib/feeding-draft';
import { createGarden } from '@/lib/garden';
import { MemoryReminders } from '@/lib/reminders/in-memory';
import { reminderStatus } from '@/lib/reminders/status';
import { accept } from '@/lib/result';
import { createZone } from '@/lib/zone';

import { NodeConnection } from './node-sqlite';

const noProgress = () => {};

export function valueOf(result) {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.refusal)}`);
  return result.value;
}

/**
 * The app's core on real SQLite, with the OS faked. It is 09:00 on 2026-03-10 in India unless said otherwise.
 * Helpers use a group's or fertilizer's first name as its id, and wait for the reminders to be rebuilt.
 */
export class Phone {
  zone;
  now;
  connection;
  services;
  garden;
  report;
  reminders = new MemoryReminders();
  photoFiles = new Set<string>();
  exported: { name: string; content: Uint8Array } | null = null;
  fileToPick: Uint8Array | null = null;
  errors: unknown[] = [];

  static async start({
    zone = 'Asia/Kolkata',
    date = '2026-03-10',
    time = '09:00',
    file = ':memory:',
    language = 'en',
    permission = 'unasked',
  } = {}) {
    const phone = new Phone();
    phone.zone = createZone(zone);
    phone.now = phone.zone.instantOf(date, time);
    phone.connection = new NodeConnection(file);
    phone.reminders.permission = permission;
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
    this.services = {
      database: await openDatabase(this.connection, language),
      reminders: this.reminders,
      clock: () => momentAt(this.now, this.zone),
      newId: randomUUID,
      logError: (error) => this.errors.push(error),
      photos: {
        add: async () => {
          const name = `${randomUUID()}.jpg`;
          this.photoFiles.add(name);
          return accept(name);
        },
        list: async () => [...this.photoFiles],
        remove: async (name) => void this.photoFiles.delete(name),
        locate: async (name) => `file:///photos/${name}`,
      },
      backupFiles: {
        share: async (name, content) => void (this.exported = { name, content }),
        pick: async () =>
          this.fileToPick && {
            size: this.fileToPick.length,
            read: async () => this.fileToPick,
            release() {},
          },
        clearExports: () => (this.exported = null),
      },
    };
    this.garden = createGarden(this.services, {
      onChange() {},
      onReport: (report) => (this.report = report),
    });
    await this.garden.rebuildReminders();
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
    return this.act(saveGroup, { id: name, name, color: '#4F9B5D', plantCount: '', notes: '', ...changes });
  }

  addFertilizer(name, cycleDays, changes = {}) {
    const dose = { type: 'liquid', dosageAmount: '10', dosageUnit: 'ml' };
    const form = { id: name, name, ...dose, cycleDays: String(cycleDays ?? ''), photoUri: null, notes: '' };
    return this.act(saveFertilizer, { ...form, ...changes });
  }

  async draft(groupIds, date = this.today, fertilizerId = 'Liquid feed') {
    const fertilizers = await this.garden.read(listFertilizers);
    return draftForNewFeeding(randomUUID(), this.garden.clock(), fertilizers, {
      fertilizerId,
      groupIds,
      date,
    });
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
    valueOf(await this.act(exportBackup, noProgress));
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

  settings() {
    return this.garden.read(readSettings);
  }

  overview() {
    return this.garden.read((sql) => readDueOverview(sql, this.today));
  }

  get pendingDates() {
    return this.reminders.pending.map(({ date }) => date);
  }

  get status() {
    return reminderStatus(this.report, this.garden.clock());
  }
}

export const ROSES = { groupId: 'Roses', fertilizerId: 'Liquid feed' };
