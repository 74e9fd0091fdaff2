import type { Database } from "sql.js"
import initSqlJs from "sql.js/dist/sql-wasm-inline.js"

import type { SqlConnection } from "@/services/sql-connection"

/** Opens real SQLite, compiled to WebAssembly. The preview, tests and benchmarks all use it. */
export async function openSqlJsDatabase(snapshot?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs()
  return new sqlJs.Database(snapshot)
}

export function createSqlConnection(database: Database): SqlConnection {
  return {
    executeScript: async (sql) => {
      database.exec(sql)
    },
    runStatement: async (sql, parameters) => {
      database.run(sql, parameters)
    },
    selectRows: async <Row>(sql: string) => {
      const statement = database.prepare(sql)
      const rows: Row[] = []
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row)
      }
      statement.free()
      return rows
    },
  }
}
