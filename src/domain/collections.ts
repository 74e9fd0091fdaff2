/** Hermes has no `Map.groupBy`. Groups and their items keep the order of `items`. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>()
  for (const item of items) {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) {
      group.push(item)
    } else {
      groups.set(key, [item])
    }
  }
  return groups
}

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]))
}

export function findById<Item extends { id: string }>(
  items: Item[],
  id: string | undefined,
): Item | undefined {
  return items.find((item) => item.id === id)
}

export function upsertById<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  return [...items.filter((item) => item.id !== newItem.id), newItem]
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value]
}
