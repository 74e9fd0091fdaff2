import { groupBy } from "@/domain/collections"
import type { Trip } from "@/domain/trip"
import type { SqlConnection } from "@/services/sql-connection"

interface TripRow extends Omit<Trip, "origin" | "destination" | "siteIds"> {
  originJson: string
  destinationJson: string
}

export async function selectTrips(connection: SqlConnection): Promise<Trip[]> {
  const tripRows = await connection.selectRows<TripRow>(
    `SELECT id, name, origin_json AS originJson, destination_json AS destinationJson,
       corridor_radius_miles AS corridorRadiusMiles, created_at AS createdAt, updated_at AS updatedAt
     FROM trips`,
  )
  const stopRows = await connection.selectRows<{ tripId: string; siteId: string }>(
    "SELECT trip_id AS tripId, site_id AS siteId FROM trip_stops ORDER BY sort_order",
  )

  const stopsByTripId = groupBy(stopRows, (row) => row.tripId)
  return tripRows.map(({ originJson, destinationJson, ...columns }) => ({
    ...columns,
    origin: JSON.parse(originJson),
    destination: JSON.parse(destinationJson),
    siteIds: stopsByTripId.get(columns.id)?.map((row) => row.siteId) ?? [],
  }))
}

export async function upsertTrip(connection: SqlConnection, trip: Trip): Promise<void> {
  await deleteTrip(connection, trip.id)
  await connection.runStatement(
    `INSERT INTO trips (id, name, origin_json, destination_json, corridor_radius_miles,
       created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      trip.id,
      trip.name,
      JSON.stringify(trip.origin),
      JSON.stringify(trip.destination),
      trip.corridorRadiusMiles,
      trip.createdAt,
      trip.updatedAt,
    ],
  )
  for (const [index, siteId] of trip.siteIds.entries()) {
    await connection.runStatement(
      "INSERT INTO trip_stops (trip_id, site_id, sort_order) VALUES (?, ?, ?)",
      [trip.id, siteId, index],
    )
  }
}

/** Cascades to the trip's stops. */
export function deleteTrip(connection: SqlConnection, tripId: string): Promise<void> {
  return connection.runStatement("DELETE FROM trips WHERE id = ?", [tripId])
}
