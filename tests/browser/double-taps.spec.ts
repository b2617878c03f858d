import { sampleGarden } from '../support/sample-backup';
import { expect, nurseryDue, storedRecords, test, TODAY } from './fixtures';

/** Every control that opens, closes or moves something. */
const JOURNEY = `
  accept-offer next-month today remind-later close-sheet remind-later later-tomorrow undo round-done undo remind-later later-inThreeDays remind-later back-to-cycle
  log-round field-unit close-menu change-groups change-fertilizer save
  due-row close-sheet remind-later stop-reminding log-feeding all-groups close-sheet cancel close-sheet confirm
  day-2026-03-08 edit-feeding save delete-feeding cancel delete-feeding confirm add-for-day sheet-add-group back
  close-sheet back day-2026-03-20 plan-feeding close-sheet back
  tab-groups add-group back group-row history-row back log-for-group close-sheet edit-schedule cycle-7 save change-date
  later-skipRound change-date open-pause leave-pause close-sheet pair-switch edit-group feeding-months month-7 save delete-group cancel delete-group confirm
  tab-fertilizers add-fertilizer back fertilizer-card delete-fertilizer confirm
  tab-settings follow-ups-switch upcoming reminder-help reminders-switch mend-reminders delete-all cancel tab-calendar`
  .trim()
  .split(/\s+/);

/** Taps with a touch time of the test's choosing, so that a busy machine cannot stretch the gap. */
async function touch(page, { x, y, width, height }, sinceLast) {
  await page.evaluate((gap) => {
    window.touchTime = (window.touchTime ?? 1e9) + gap;
    Object.defineProperty(Event.prototype, 'timeStamp', { configurable: true, get: () => window.touchTime });
  }, sinceLast);
  await page.mouse.click(x + width / 2, y + height / 2);
}

async function placeOf(grower, testId) {
  await grower.settle();
  await grower.find(testId).first().hover();
  return grower.find(testId).first().boundingBox();
}

for (const height of [568, 640, 800]) {
  test(`at ${height} px, double taps throughout store what single taps do`, async ({ grower, page }) => {
    test.slow();
    await page.setViewportSize({ width: 360, height });
    const outcomes = [];
    for (const double of [false, true]) {
      await grower.importBackup(sampleGarden(TODAY));
      for (const testId of JOURNEY) {
        const place = await placeOf(grower, testId);
        await touch(page, place, 400);
        await grower.settle();
        if (double) await touch(page, place, 150);
      }
      await page.reload();
      outcomes.push(await storedRecords(grower));
    }
    expect(outcomes[0].groups).toHaveLength(3);
    expect(outcomes[1]).toEqual(outcomes[0]);
  });
}

test('quick taps on a month arrow each count', async ({ grower, page }) => {
  const arrow = await placeOf(grower, 'previous-month');
  for (let tap = 0; tap < 3; tap++) await touch(page, arrow, 100);
  await expect(grower.find('month')).toHaveText('December 2025');
});

test('a double tap on Done logs one round, and one on a fold opens it', async ({ grower, page }) => {
  await grower.importBackup(nurseryDue(5, 3));
  for (const testId of ['round-done', 'more-rounds', 'expand-round']) {
    const place = await placeOf(grower, testId);
    await touch(page, place, 400);
    await touch(page, place, 150);
    await expect(grower.find('today-card')).toContainText('Mix 1');
  }
  await expect(grower.find('due-row')).toHaveCount(5);
  expect((await storedRecords(grower)).feedingEvents.filter(({ date }) => date === TODAY)).toHaveLength(1);
});
