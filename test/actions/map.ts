import { fireEvent, screen } from "@testing-library/react-native"

import type { Coordinates } from "@/domain/distance"
import type { MapViewProps } from "@/services/map-view"
import type { User } from "@test/actions/navigation"
import { sortByListOrder } from "@test/list-order"

export function getMapProps() {
  return screen.getByTestId("map").props as MapViewProps
}

export function getPinLabels(): string[] {
  return screen.queryAllByTestId("map-pin").map((pin) => pin.props.children)
}

export async function pressPin(user: User, siteName: string) {
  await user.press(screen.getByText(`${siteName},`, { exact: false }))
}

export function pressMap(coordinates: Coordinates) {
  fireEvent(screen.getByTestId("map"), "mapPress", coordinates)
}

export function dragPin(coordinates: Coordinates) {
  fireEvent(screen.getByTestId("map"), "pinDragEnd", coordinates)
}

export function getCalloutLabels(): string[] {
  const cards = sortByListOrder(screen.queryAllByHintText("Shows this site"))
  return cards.map((card) => card.props.accessibilityLabel)
}
