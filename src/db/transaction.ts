import type { SqlConnection } from "@/services/sql-connection"
import { StorageFullError } from "@/services/storage-full-error"

// expo-sqlite gives every SQL error the same code, so only the message identifies SQLITE_FULL.
const DISK_FULL_MESSAGE = "database or disk is full"

/**
 * Runs `write` atomically. Calls must not overlap. This replaces expo-sqlite's transaction
 * helpers, which report a failed rollback in place of the error that caused it.
 */
export async function runTransaction<Result>(
  connection: SqlConnection,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript("BEGIN IMMEDIATE")
    const result = await write()
    await connection.executeScript("COMMIT")
    return result
  } catch (error) {
    await connection.executeScript("ROLLBACK").catch(() => {
      // SQLite has already rolled back after some errors, SQLITE_FULL among them.
    })
    if (String(error).includes(DISK_FULL_MESSAGE)) {
      throw new StorageFullError("The transaction failed with SQLITE_FULL", { cause: error })
    }
    throw error
  }
}
