// An ordinary garden, set up from real labels through the screens.
import en from '../../constants/locales/en.json';
import hi from '../../constants/locales/hi.json';
import { expect, shownNotifications, skipTo, test } from './fixtures';

const LANGUAGES = [
  { locale: 'en-IN', words: en, doses: ['1 handful per plant', '5 ml per litre', '2 ml per litre'] },
  { locale: 'hi-IN', words: hi, doses: ['1 मुट्ठी प्रति पौधा', '5 मि.ली. प्रति लीटर', '2 मि.ली. प्रति लीटर'] },
];

async function addFertilizer(grower, name, amount, doseUnit, ...taps) {
  await grower.tap('tab-fertilizers', 'add-fertilizer');
  await grower.find('field-name').fill(name);
  await grower.find('field-amount').fill(amount);
  await grower.tap('field-unit');
  await grower.choose(...doseUnit);
  await grower.tap('close-menu', ...taps, 'save');
}

async function expectNotification(page, day, line) {
  const count = (await shownNotifications(page)).length;
  await skipTo(page, `${day}T06:55`);
  expect(await shownNotifications(page)).toHaveLength(count);
  await skipTo(page, `${day}T08:01`);
  await expect
    .poll(async () => (await shownNotifications(page)).slice(count).map(({ body }) => body.split('\n')[0]))
    .toEqual([line]);
}

for (const {
  locale,
  words,
  doses: [boneMeal, full, weak],
} of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a plan, doses with a "per", an own cycle and a resting group each remind on the right day', async ({
      grower,
      page,
    }) => {
      for (const name of ['Roses', 'Succulents', 'Tulips']) await grower.addGroup(name);
      await addFertilizer(grower, 'Seaweed', '5', [words.per.litre], 'cycle-14');
      await addFertilizer(grower, 'Bone meal', '1', [words.unit.handful_one, words.per.plant]);

      // A garden that has only a plan shows "Due soon" and gets the offer.
      await grower.tap('tab-calendar', 'day-2026-03-15', 'plan-feeding');
      await grower.choose('Bone meal', 'Roses');
      await grower.tap('save', 'back', 'accept-once');
      await expect(grower.find('round')).toContainText(boneMeal);

      const open = (name) => grower.press(grower.find('group-row').filter({ hasText: name }));
      await grower.tap('tab-groups');
      await open('Succulents');
      await grower.tap('plan-feeding');
      await grower.choose('Seaweed');
      await grower.find('field-later-date').fill('2026-03-12');
      await grower.tap('save', 'edit-schedule');
      await grower.find('field-cycle').fill('28');
      await grower.find('field-amount').fill('2');
      await grower.tap('save');
      await expect(grower.find('schedule-row')).toContainText(
        `${weak} · ${words.cycle.every_other.replace('{{count}}', '28')}`,
      );

      await grower.tap('back', 'log-feeding', 'all-groups');
      await grower.choose('Seaweed');
      await expect(grower.find('what-is-saved')).toContainText(
        `Seaweed ${full}: Roses, Tulips · Seaweed ${weak}: Succulents`,
      );
      await expect(
        page.getByText(words.feeding.answersEarly.replace('{{groups}}', 'Succulents')),
      ).toBeInViewport();
      await grower.tap('save');
      await expect(grower.find('toast')).toContainText(words.feeding.logged_other.replace('{{count}}', '3'));

      await open('Tulips');
      await grower.find('field-pause').fill('2026-10-01');
      await grower.tap('back', 'tab-fertilizers');
      await grower.press(grower.find('fertilizer-card').last());
      await expect(page.getByText(words.fertilizer.ownCycle_one.replace('{{count}}', '1'))).toBeVisible();

      await expectNotification(page, '2026-03-15', `Bone meal ${boneMeal}: Roses`);
      await expectNotification(page, '2026-03-24', `Seaweed ${full}: Roses`);
      await expectNotification(page, '2026-04-07', `Seaweed ${weak}: Succulents`);
      await expectNotification(page, '2026-10-01', `Seaweed ${full}: Tulips`);
    });
  });
}
