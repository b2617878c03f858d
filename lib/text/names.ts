const ZERO_WIDTH = /[\u200B-\u200F\u2060\uFEFF]/g;
/** Latin accents and the nukta. Devanagari vowel marks stay: they make another word. */
const ACCENTS = /[\u0300-\u036F]|\u093C/g;
const APOSTROPHES = /[‘’ʼ`]/g;

// Hermes passes `numeric` to ICU on Android and to NSNumericSearch on iOS. The locale is fixed, so that a
// notification leads with the same name as the list in either language.
const collator = new Intl.Collator('en', { numeric: true });

/** Names with the same key are duplicates. SQLite's NOCASE folds only ASCII, so the key is made here. */
export function nameKey(name: string): string {
  return name.replace(ZERO_WIDTH, '').normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Whether the name's key is empty. An import asks this of every row, and normalising is slow on a phone. */
export function isBlankName(name: string): boolean {
  return name.replace(ZERO_WIDTH, '').trim() === '';
}

/** Bed 2, Bed 10, Érable, Zinnia. On a phone each call crosses into native code, so sort once and keep it. */
export function compareNames(first: string, second: string): number {
  return first === second ? 0 : collator.compare(first, second);
}

function searchKey(name: string): string {
  return nameKey(name).normalize('NFD').replace(ACCENTS, '').replace(APOSTROPHES, "'");
}

export function searchByName<Item extends { name: string }>(items: Item[], search: string): Item[] {
  const key = searchKey(search);
  return key === '' ? items : items.filter((item) => searchKey(item.name).includes(key));
}

export function isNameTaken(record: { id: string; name: string }, records: (typeof record)[]): boolean {
  const key = nameKey(record.name);
  return records.some(({ id, name }) => id !== record.id && nameKey(name) === key);
}

export function withNameKey<Named extends { name: string }>(record: Named): Named & { nameKey: string } {
  return { ...record, nameKey: nameKey(record.name) };
}
