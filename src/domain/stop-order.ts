import { type Coordinates, getDistanceMiles } from "@/domain/distance"

const MAX_ATTEMPT_COUNT = 8
/** Ignores rounding errors, which could otherwise alternate between two equal routes forever. */
const MIN_SAVING_MILES = 1e-6

/** Point indexes in travel order. The first and the last are the endpoints, which never move. */
type Route = number[]

/** Looks up the distance between two point indexes. */
type GetMiles = (from: number | undefined, to: number | undefined) => number

/**
 * Orders `stops` for a short route from `start` to `end`, by multi-start insertion with 2-opt.
 * Each attempt inserts the stops in a different order, and the shortest result is returned.
 */
export function orderStops<Stop extends Coordinates>(
  start: Coordinates,
  stops: Stop[],
  end: Coordinates,
): Stop[] {
  const sortedStops = sortByLongestDetour(start, stops, end)
  const getMiles = createDistanceLookup([...sortedStops, start, end])
  const stopCount = stops.length

  const routes = Array.from({ length: Math.min(stopCount, MAX_ATTEMPT_COUNT) }, (_, attempt) => {
    const route = [stopCount, stopCount + 1]
    for (let step = 0; step < stopCount; step += 1) {
      insertStop(route, (attempt + step) % stopCount, getMiles)
    }
    applyTwoOpt(route, getMiles)
    return route
  })

  const [shortestRoute = []] = routes.sort(
    (left, right) => getRouteMiles(left, getMiles) - getRouteMiles(right, getMiles),
  )
  return shortestRoute.slice(1, -1).flatMap((stopIndex) => sortedStops[stopIndex] ?? [])
}

/** The remotest stops decide a route's shape, so they are inserted first. */
function sortByLongestDetour<Stop extends Coordinates>(
  start: Coordinates,
  stops: Stop[],
  end: Coordinates,
): Stop[] {
  function getDetourMiles(stop: Stop): number {
    return getDistanceMiles(start, stop) + getDistanceMiles(stop, end)
  }
  return [...stops].sort((left, right) => getDetourMiles(right) - getDetourMiles(left))
}

function createDistanceLookup(points: Coordinates[]): GetMiles {
  const matrix = points.map((from) => points.map((to) => getDistanceMiles(from, to)))
  return (from = -1, to = -1) => matrix[from]?.[to] ?? Infinity
}

/** Inserts `stopIndex` into the leg of `route` that it lengthens least. */
function insertStop(route: Route, stopIndex: number, getMiles: GetMiles): void {
  let bestPosition = 1
  let minAddedMiles = Infinity
  for (let position = 1; position < route.length; position += 1) {
    const from = route[position - 1]
    const to = route[position]
    const addedMiles = getMiles(from, stopIndex) + getMiles(stopIndex, to) - getMiles(from, to)
    if (addedMiles < minAddedMiles) {
      bestPosition = position
      minAddedMiles = addedMiles
    }
  }
  route.splice(bestPosition, 0, stopIndex)
}

/** Reverses segments of `route` until no reversal shortens it. */
function applyTwoOpt(route: Route, getMiles: GetMiles): void {
  let isImproved = true
  while (isImproved) {
    isImproved = false
    for (let first = 1; first < route.length - 1; first += 1) {
      for (let last = first + 1; last < route.length - 1; last += 1) {
        const before = route[first - 1]
        const after = route[last + 1]
        const currentMiles = getMiles(before, route[first]) + getMiles(route[last], after)
        const reversedMiles = getMiles(before, route[last]) + getMiles(route[first], after)
        if (currentMiles - reversedMiles > MIN_SAVING_MILES) {
          const segment = route.slice(first, last + 1)
          route.splice(first, segment.length, ...segment.reverse())
          isImproved = true
        }
      }
    }
  }
}

function getRouteMiles(route: Route, getMiles: GetMiles): number {
  return route.slice(1).reduce((sum, to, legIndex) => sum + getMiles(route[legIndex], to), 0)
}
