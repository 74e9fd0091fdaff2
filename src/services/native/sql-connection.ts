import { openDatabaseAsync } from "expo-sqlite"

import type { SqlConnection } from "@/services/sql-connection"

const DATABASE_NAME = "clerestory.db"

export async function openDatabase(): Promise<SqlConnection> {
  // Retry opens the database again. By default both objects would share one native connection,
  // which Android closes as soon as the first object is garbage collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true })
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters)
    },
    selectRows: (sql) => database.getAllAsync(sql),
  }
}
