import { deleteTrip, upsertTrip } from "@/db/trip-repository"
import { findById, upsertById } from "@/domain/collections"
import type { Trip } from "@/domain/trip"
import type { ActionContext } from "@/stores/user-data/action-context"
import { createRecordMetadata, type RecordMetadata } from "@/stores/user-data/record-metadata"

export interface TripActions {
  /** Creates a trip, or updates the one with `tripId`. */
  saveTrip: (fields: Omit<Trip, keyof RecordMetadata>, tripId?: string) => Promise<Trip>
  deleteTrip: (tripId: string) => Promise<void>
}

export function createTripActions({ services, getData, commitChange }: ActionContext): TripActions {
  return {
    saveTrip: async (fields, tripId) => {
      const savedTrip = findById(getData().trips, tripId)
      const trip: Trip = { ...fields, ...createRecordMetadata(services, savedTrip) }
      await commitChange(async (connection, { trips }) => {
        await upsertTrip(connection, trip)
        return { trips: upsertById(trips, trip) }
      })
      return trip
    },

    deleteTrip: async (tripId) => {
      await commitChange(async (connection, { trips }) => {
        await deleteTrip(connection, tripId)
        return { trips: trips.filter((trip) => trip.id !== tripId) }
      })
    },
  }
}
