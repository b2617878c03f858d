const ZERO_WIDTH = /[\u200B-\u200F\u2060\uFEFF]/g;

/** Names with the same key are duplicates. SQLite's NOCASE folds only ASCII, so the key is made here. */
export function nameKey(name: string): string {
  return name.replace(ZERO_WIDTH, '').normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Whether the name's key is empty. An import asks this of every row, and normalising is slow on a phone. */
export function isBlankName(name: string): boolean {
  return name.replace(ZERO_WIDTH, '').trim() === '';
}

export function searchByName<Item extends { name: string }>(items: Item[], search: string): Item[] {
  const key = nameKey(search);
  return key === '' ? items : items.filter((item) => nameKey(item.name).includes(key));
}
