import { MIGRATIONS } from "@/db/migrations"
import { runTransaction } from "@/db/transaction"
import type { SqlConnection } from "@/services/sql-connection"

export class NewerDatabaseError extends Error {
  override name = "NewerDatabaseError"
}

/** Configures a new connection and applies the pending migrations, each in its own transaction. */
export async function prepareDatabase(connection: SqlConnection): Promise<void> {
  // Neither pragma has any effect inside a transaction.
  await connection.executeScript("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON")

  const [row] = await connection.selectRows<{ user_version: number }>("PRAGMA user_version")
  const version = row?.user_version ?? 0
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version=${version} exceeds the supported ${MIGRATIONS.length}`,
    )
  }

  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= version) {
      await runTransaction(connection, () =>
        connection.executeScript(`${script}; PRAGMA user_version = ${index + 1}`),
      )
    }
  }
}
