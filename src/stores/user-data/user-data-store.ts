import { createStore, type StoreApi } from "zustand/vanilla"

import type { UserData } from "@/domain/user-data"
import type { Services } from "@/services/services"
import type { SqlConnection } from "@/services/sql-connection"
import { createActionContext } from "@/stores/user-data/action-context"
import { type BookmarkActions, createBookmarkActions } from "@/stores/user-data/bookmark-actions"
import {
  createCustomSiteActions,
  type CustomSiteActions,
} from "@/stores/user-data/custom-site-actions"
import { createDraftActions, type DraftActions } from "@/stores/user-data/draft-actions"
import { createImportActions, type ImportActions } from "@/stores/user-data/import-actions"
import { createTripActions, type TripActions } from "@/stores/user-data/trip-actions"
import { createVisitActions, type VisitActions } from "@/stores/user-data/visit-actions"

export type UserDataState = UserData &
  VisitActions &
  DraftActions &
  CustomSiteActions &
  BookmarkActions &
  TripActions &
  ImportActions

/** The in-memory copy of the database. Its state changes only after a transaction commits. */
export type UserDataStore = StoreApi<UserDataState>

export function createUserDataStore(
  services: Services,
  connection: SqlConnection,
  initialData: UserData,
): UserDataStore {
  return createStore<UserDataState>((setData, getData) => {
    const context = createActionContext({ services, connection, getData, setData })
    return {
      ...initialData,
      ...createVisitActions(context),
      ...createDraftActions(context),
      ...createCustomSiteActions(context),
      ...createBookmarkActions(context),
      ...createTripActions(context),
      ...createImportActions(context),
    }
  })
}
