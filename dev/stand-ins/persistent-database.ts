import type { SqlConnection } from "@/services/sql-connection"
import { openOpfsDirectory } from "@dev/stand-ins/opfs"
import { createSqlConnection, openSqlJsDatabase } from "@dev/stand-ins/sql-js"

const SNAPSHOT_NAME = "clerestory.db"

/** sql.js works in memory, so this saves a snapshot after every commit. */
export async function openPersistentDatabase(): Promise<SqlConnection> {
  const { initialFiles, writeFile } = await openOpfsDirectory("database")
  const database = await openSqlJsDatabase(initialFiles.get(SNAPSHOT_NAME))
  const connection = createSqlConnection(database)

  return {
    ...connection,
    executeScript: async (sql) => {
      await connection.executeScript(sql)
      if (sql === "COMMIT") {
        const snapshot = new Uint8Array(database.export())
        // export() reopens the database, which resets this pragma.
        database.exec("PRAGMA foreign_keys = ON")
        await writeFile(SNAPSHOT_NAME, snapshot)
      }
    },
  }
}
