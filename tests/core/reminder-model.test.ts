// Random sequences of what growers do, checked after every step.
import { dateOf } from '../support/garden-model';
import { forRandomGardens } from '../support/model-steps';

jest.setTimeout(600_000);

test('stored schedules and pending notifications match the model', () =>
  forRandomGardens(async ({ phone, model, takeStep }) => {
    await takeStep();
    const expected = model.pending();
    expect(
      phone.reminders.pending.map(({ id, fireAt, title, body, buttons }) => ({
        id,
        fireAt,
        title,
        hasDone: buttons === 'doneOrTomorrow',
        hasWaiting: body.includes('Still waiting'),
      })),
    ).toEqual(expected.map(({ pairs: _pairs, ...reminder }) => reminder));

    const schedules = model.schedules();
    const stored = phone.rows('schedules');
    expect(stored).toHaveLength(schedules.length);
    for (const pair of schedules) {
      expect(
        stored.find((row) => row.groupId === pair.groupId && row.fertilizerId === pair.fertilizerId),
      ).toMatchObject({
        enabled: Number(pair.enabled),
        cycleDays: pair.cycle,
        dosageAmount: pair.amount,
        plannedOn: dateOf(pair.plan),
        lastFedDate: dateOf(pair.last),
        nextDueDate: dateOf(pair.own),
        plannedAfter: dateOf(pair.after),
        notificationId: expected.find(({ pairs }) => pairs.includes(pair))?.id ?? null,
      });
    }
  }));

/** What the OS holds after each call that changes it, which is what an app stopped there would leave. */
async function statesDuring(os, work) {
  const states = [];
  for (const method of ['schedule', 'cancel', 'cancelAll', 'showNow']) {
    os[method] = async (argument) => {
      await Object.getPrototypeOf(os)[method].call(os, argument);
      states.push({ method, pending: os.pending, delivered: os.delivered });
    };
  }
  // Its own deliveries are not calls of the app's.
  os.deliverDue = async (now) =>
    void ((await Object.getPrototypeOf(os).deliverDue.call(os, now)) && states.splice(0));
  await work();
  return states;
}

test("stopped after any call, a rebuild leaves the nearest reminder pending or shown, and today's is shown once", async () => {
  let shownLate = 0;
  await forRandomGardens(async ({ phone, model, takeStep }) => {
    const os = phone.reminders;
    const before = os.pending.map(({ id }) => id);
    const states = await statesDuring(os, takeStep);
    const finished = { pending: os.pending, delivered: os.delivered };

    const [first] = model.reminders();
    if (first?.fireAt <= model.now && before.includes(first.id))
      expect(os.delivered.map(({ id }) => id)).toContain(first.id);
    const shows = (calls) => calls.filter(({ method }) => method === 'showNow').length;
    shownLate += shows(states);

    const nearest = [before[0], model.pending()[0]?.id];
    for (const [index, { pending, delivered }] of states.entries()) {
      expect(pending.length).toBeLessThanOrEqual(64);
      if (nearest[1]) expect([...pending, ...delivered].some(({ id }) => nearest.includes(id))).toBe(true);

      // The next start finishes the work, and shows only what had not been shown.
      Object.assign(os, { pending, delivered });
      const resumed = await statesDuring(os, () => phone.garden.rebuildReminders());
      expect([os.pending, shows(resumed)]).toEqual([finished.pending, shows(states.slice(index + 1))]);
    }
    Object.assign(os, finished);
  });
  expect(shownLate).toBeGreaterThan(10);
});

test('any undoable write, then Undo, leaves the same export and the same pending notifications', async () => {
  let undone = 0;
  await forRandomGardens(async ({ phone, undoable, takeStep }) => {
    const before = [await phone.exportFile(), phone.reminders.pending];
    const replaced = await takeStep();
    if (!undoable || !replaced?.length) return;

    // What the Undo itself replaced takes the step again, so that the run goes on in step with the model.
    const { write } = phone.garden;
    let redo;
    const playBack = (steps) =>
      write(async ({ writer }) => {
        for (const putBack of steps) await putBack(writer);
      });
    replaced.push(async (writer) => (redo = writer.replaced));
    expect(await phone.act((garden) => garden.undo(replaced))).toBe(true);
    expect([await phone.exportFile(), phone.reminders.pending]).toEqual(before);
    await phone.act(() => playBack(redo));
    undone++;
  });
  expect(undone).toBeGreaterThan(100);
});
