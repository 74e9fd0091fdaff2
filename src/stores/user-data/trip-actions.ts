import { findSite } from "@/catalog/sites"
import { deleteTrip, upsertTrip } from "@/db/trip-repository"
import { findById, upsertById } from "@/domain/collections"
import { orderStops } from "@/domain/stop-order"
import { getFinalEndpoint, type Trip, type TripPlan } from "@/domain/trip"
import { getTripName } from "@/domain/trip-name"
import { type TripNameFields, validateTripName } from "@/domain/trip-validation"
import type { ValidationResult } from "@/domain/validation"
import type { ActionContext } from "@/stores/user-data/action-context"
import { createRecordMetadata } from "@/stores/user-data/record-metadata"

export interface TripActions {
  /** Creates a trip, or updates the one with `tripId`. Puts the stops in travel order. */
  saveTrip: (plan: TripPlan, tripId?: string) => Promise<Trip>
  renameTrip: (trip: Trip, name: string) => Promise<ValidationResult<TripNameFields>>
  deleteTrip: (tripId: string) => Promise<void>
}

export function createTripActions({ services, getData, commitChange }: ActionContext): TripActions {
  async function commitTrip(trip: Trip): Promise<void> {
    await commitChange(async (connection, { trips }) => {
      await upsertTrip(connection, trip)
      return { trips: upsertById(trips, trip) }
    })
  }

  return {
    saveTrip: async (plan, tripId) => {
      const { trips, customSites } = getData()
      const savedTrip = findById(trips, tripId)
      const sites = plan.siteIds.flatMap((siteId) => findSite(siteId, customSites) ?? [])
      const trip: Trip = {
        ...plan,
        ...createRecordMetadata(services, savedTrip),
        name: getTripName(plan, savedTrip),
        siteIds: orderStops(plan.origin, sites, getFinalEndpoint(plan)).map((site) => site.id),
      }
      await commitTrip(trip)
      return trip
    },

    renameTrip: async (trip, name) => {
      const result = validateTripName(name)
      if (result.status === "valid") {
        await commitTrip({ ...trip, ...result.fields, ...createRecordMetadata(services, trip) })
      }
      return result
    },

    deleteTrip: async (tripId) => {
      await commitChange(async (connection, { trips }) => {
        await deleteTrip(connection, tripId)
        return { trips: trips.filter((trip) => trip.id !== tripId) }
      })
    },
  }
}
