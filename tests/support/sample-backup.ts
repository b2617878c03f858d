import { GROUP_COLORS } from '@/constants/tokens';
import { addDays } from '@/lib/time/dates';

const STAMPS = { createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-01-01T00:00:00.000Z' };

interface SampleFertilizer {
  name: string;
  cycleDays: number | null;
  type?: string;
  dosageAmount?: number;
  dosageUnit?: string;
  dosagePer?: string;
  feedingMonths?: number[];
  notes?: string;
}

interface Sample {
  groups: (string | { name: string; feedingMonths?: number[]; pausedUntil?: string })[];
  fertilizers: SampleFertilizer[];
  feedings: { fertilizer: string; groups: string[]; date: string; note?: string }[];
  schedules?: object[];
  settings?: object;
}

/** A valid backup from a short description. Each group's and fertilizer's id is its name. */
export function backupOf({ groups, fertilizers, feedings, schedules = [], settings = {} }: Sample) {
  const colors = Object.values(GROUP_COLORS);
  const rows = fertilizers.map((item) => ({
    id: item.name,
    type: 'liquid',
    dosageAmount: 10,
    dosageUnit: 'ml',
    ...item,
    ...STAMPS,
  }));
  return {
    schemaVersion: 3,
    groups: groups
      .map((group) => (typeof group === 'string' ? { name: group } : group))
      .map((group, index) => ({
        id: group.name,
        ...group,
        color: colors[(3 * index) % 8],
        plantCount: 4 + index,
        ...STAMPS,
      })),
    fertilizers: rows,
    feedingEvents: feedings.map(({ fertilizer, date, note }, index) => ({
      id: `feeding-${index}`,
      fertilizerId: fertilizer,
      fertilizerName: fertilizer,
      amount: rows.find(({ id }) => id === fertilizer)?.dosageAmount,
      unit: rows.find(({ id }) => id === fertilizer)?.dosageUnit,
      per: rows.find(({ id }) => id === fertilizer)?.dosagePer,
      date,
      time: `07:${10 + (index % 50)}`,
      note,
      ...STAMPS,
    })),
    eventGroups: feedings.flatMap((feeding, index) =>
      feeding.groups.map((name) => ({ eventId: `feeding-${index}`, groupId: name, groupName: name })),
    ),
    schedules,
    settings,
  };
}

const NAMES = {
  en: [
    'Roses',
    'Tulsi',
    'Balcony herbs',
    'Succulents',
    'Liquid feed',
    'Vermicompost',
    'Bone meal',
    'Watered first',
    'Shake well. Water the soil first.',
  ],
  hi: [
    'गुलाब',
    'तुलसी',
    'बालकनी के गमले',
    'गुड़हल',
    'समुद्री शैवाल',
    'केंचुआ खाद',
    'बोन मील',
    'पहले पानी दिया',
    'अच्छी तरह हिलाएँ।',
  ],
  longHindi: [
    'छत के उत्तरी कोने वाले देसी गुलाब के गमले'.slice(0, 40),
    'श्यामातुलसीरामातुलसीकपूरतुलसीवनतुलसीपौधे'.slice(0, 40),
    'बालकनी के गमले',
    'गुड़हल',
    'घर पर बनी सरसों की खली और नीम की तरल खाद'.slice(0, 40),
    'केंचुआ खाद',
    'बोन मील',
    'पहले पानी दिया',
    'अच्छी तरह हिलाएँ।',
  ],
} as const;

/** A small garden with something overdue, due and upcoming on `today`. */
export function sampleGarden(today: string, names: keyof typeof NAMES = 'en', settings: object = {}) {
  const [roses, tulsi, herbs, fourth, liquid, compost, bone, note, advice] = NAMES[names];
  const ago = (days: number) => addDays(today, -days);
  return backupOf({
    groups: [roses, tulsi, herbs, fourth],
    fertilizers: [
      { name: liquid, cycleDays: 14, dosageAmount: 5, dosagePer: 'litre', notes: advice },
      { name: compost, cycleDays: 30, type: 'vermicompost', dosageAmount: 2, dosageUnit: 'handful' },
      { name: bone, cycleDays: null, type: 'bone_meal', dosageAmount: 1, dosageUnit: 'tbsp' },
    ],
    feedings: [
      { fertilizer: liquid, groups: [roses, tulsi, herbs], date: ago(30) },
      { fertilizer: compost, groups: [roses], date: ago(27) },
      { fertilizer: liquid, groups: [roses], date: ago(16) },
      { fertilizer: liquid, groups: [tulsi], date: ago(14) },
      { fertilizer: liquid, groups: [herbs], date: ago(8) },
      { fertilizer: compost, groups: [tulsi, herbs, fourth], date: ago(2), note },
      { fertilizer: bone, groups: [roses], date: ago(2) },
    ],
    settings,
  });
}
