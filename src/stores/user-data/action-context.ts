import { BADGES } from "@/catalog/badges"
import { getAllSites } from "@/catalog/sites"
import { runTransaction } from "@/db/transaction"
import { upsertUserData } from "@/db/user-data-repository"
import { type Badge, findNewBadges } from "@/domain/badges"
import { getProgress } from "@/domain/progress"
import type { UserData } from "@/domain/user-data"
import type { Services } from "@/services/services"
import type { SqlConnection } from "@/services/sql-connection"

/** Writes rows, and returns the collections of `data` as they are after the write. */
type Change = (connection: SqlConnection, data: UserData) => Promise<Partial<UserData>>

export interface ActionContext {
  services: Services
  getData: () => UserData
  /**
   * Runs `change` and awards the badges that it earns in one transaction, then updates the store.
   * Changes run one at a time, in call order. Resolves to the new badges.
   */
  commitChange: (change: Change) => Promise<Badge[]>
}

interface ActionContextOptions extends Omit<ActionContext, "commitChange"> {
  connection: SqlConnection
  setData: (update: Partial<UserData>) => void
}

export function createActionContext({
  services,
  connection,
  getData,
  setData,
}: ActionContextOptions): ActionContext {
  let previousChange: Promise<unknown> = Promise.resolve()

  async function applyChange(change: Change): Promise<Badge[]> {
    const { update, newBadges } = await runTransaction(connection, async () =>
      awardBadges(await change(connection, getData())),
    )
    setData(update)
    return newBadges
  }

  async function awardBadges(
    update: Partial<UserData>,
  ): Promise<{ update: Partial<UserData>; newBadges: Badge[] }> {
    if (!update.visits && !update.customSites) {
      return { update, newBadges: [] }
    }
    const { customSites, visits, earnedBadges } = { ...getData(), ...update }
    const progress = getProgress(getAllSites(customSites), visits)
    const newBadges = findNewBadges(BADGES, progress, earnedBadges)

    const earnedAt = services.getCurrentTime().toISOString()
    const awards = newBadges.map((badge) => ({ badgeId: badge.id, earnedAt }))
    await upsertUserData(connection, { earnedBadges: awards })
    return { update: { ...update, earnedBadges: [...earnedBadges, ...awards] }, newBadges }
  }

  function commitChange(change: Change): Promise<Badge[]> {
    const result = previousChange.then(() => applyChange(change))
    // The caller receives the rejection. It must not cancel the changes queued after this one.
    previousChange = result.catch(() => undefined)
    return result
  }

  return { services, getData, commitChange }
}
