import { openDatabaseAsync } from "expo-sqlite"

import type { SqlConnection } from "@/services/sql-connection"

const DATABASE_NAME = "clerestory.db"

export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME)
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters)
    },
    selectRows: (sql) => database.getAllAsync(sql),
  }
}
