// Every value of the look. LOOK.md says how they are used.

const light = {
  page: '#FFFFFF',
  panel: '#FFFFFF',
  well: '#F1F5EC',
  tint: '#DCEEDF',
  ink: '#10150F',
  inkMuted: '#4F5A4B',
  brand: '#1B6E35',
  onBrand: '#FFFFFF',
  danger: '#B8231A',
  onDanger: '#FFFFFF',
  due: '#FFC53D',
  onDue: '#10150F',
  ring: '#A75809',
  rule: '#B1BCA9',
  brandOnInk: '#74D68A',
  onSwatch: '#FFFFFF',
  drop: '#0E3D1D',
  veil: '#10150FA6',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#10150F',
  panel: '#1B2319',
  well: '#1B2319',
  tint: '#24452C',
  ink: '#F4F7EF',
  inkMuted: '#B1BCA9',
  brand: '#74D68A',
  onBrand: '#10150F',
  danger: '#FF8F85',
  onDanger: '#10150F',
  due: '#FFC53D',
  onDue: '#10150F',
  ring: '#FFC53D',
  rule: '#4F5A4B',
  brandOnInk: '#1B6E35',
  onSwatch: '#FFFFFF',
  drop: '#3A8A4E',
  veil: '#000000BF',
};

export const PALETTES = { light, dark };

export type Scheme = keyof typeof PALETTES;

export const GROUP_COLORS = {
  red: '#D9283B',
  brown: '#A75809',
  olive: '#978903',
  green: '#4F9B5D',
  teal: '#1E7779',
  blue: '#588BE0',
  violet: '#8048E2',
  pink: '#D161A3',
};

export const STROKE = { fine: 2, bold: 4 };
export const RADIUS = { tag: 2, control: 4, card: 8 };
export const SPACE = { hair: 4, snug: 8, gutter: 16, section: 24, roomy: 32 };
export const TYPE_SIZE = { caption: 12, detail: 14, body: 16, heading: 18, title: 24 };
export const FONT = {
  plain: 'Poppins_400Regular',
  strong: 'Poppins_600SemiBold',
  loud: 'Poppins_800ExtraBold',
  icons: 'Icons',
};
export const MOTION_MS = { quick: 150, steady: 250 };

/** Anything tighter clips Devanagari vowel marks. */
export const LINE_HEIGHT = 1.6;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
/** How far large text may grow where seven days or four tabs must share one row. */
export const ROW_TEXT_SCALE = 1.2;
/** Past this a title would break inside a word, and a toast would fill a small screen. */
export const TITLE_TEXT_SCALE = 1.5;

export function hardShadow(palette: Palette): string {
  return `4px 4px 0 ${palette.drop}`;
}
