import { randomLcg } from "d3-random"

export interface Random {
  getNumber: (min: number, max: number) => number
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number
  pickItem: <Item>(items: readonly Item[]) => Item
}

/** The same `seed` always yields the same sequence. */
export function createRandom(seed: number): Random {
  const getFraction = randomLcg(seed)

  function getNumber(min: number, max: number): number {
    return min + getFraction() * (max - min)
  }

  function getInteger(min: number, max: number): number {
    return Math.floor(getNumber(min, max + 1))
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[getInteger(0, items.length - 1)] as Item
  }

  return { getNumber, getInteger, pickItem }
}
