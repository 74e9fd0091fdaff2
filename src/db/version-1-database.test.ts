import { readFileSync } from "node:fs"

import { prepareDatabase } from "@/db/database"
import { selectUserData } from "@/db/user-data-repository"
import { createSqlConnection, openSqlJsDatabase } from "@dev/stand-ins/sql-js"
import { VERSION_1_DATA } from "@test/fixtures/version-1-data"

it("opens the whole version 1 database", async () => {
  const snapshot = readFileSync("test/fixtures/version-1-database.sqlite")
  const connection = createSqlConnection(await openSqlJsDatabase(snapshot))

  await prepareDatabase(connection)

  expect(await selectUserData(connection)).toEqual(VERSION_1_DATA)
})
