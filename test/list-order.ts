import type { screen } from "@testing-library/react-native"

type Element = ReturnType<typeof screen.getByText>

function getCellIndex(element: Element | null): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
export function sortByListOrder(elements: Element[]) {
  return [...elements].sort((left, right) => getCellIndex(left) - getCellIndex(right))
}
