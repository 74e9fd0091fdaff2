import { runTransaction } from "@/db/transaction"
import { openDatabase } from "@/services/native/sql-connection"
import { StorageFullError } from "@/services/storage-full-error"

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }))

const { openDatabaseAsync } = jest.requireMock("expo-sqlite")

it("does not share the native connection of an earlier call", async () => {
  await openDatabase()

  expect(openDatabaseAsync).toHaveBeenCalledWith(expect.any(String), { useNewConnection: true })
})

it.each([
  { platform: "iOS", cause: "Error code 13: database or disk is full" },
  { platform: "Android", cause: "Error code \r: database or disk is full" },
])("lets a transaction recognize a full disk as $platform reports it", async ({ cause }) => {
  const message = `Call to function 'NativeStatement.finalizeAsync' has been rejected.\n→ Caused by: ${cause}`
  openDatabaseAsync.mockResolvedValue({
    execAsync: jest.fn().mockResolvedValue(undefined),
    runAsync: jest.fn().mockRejectedValue(new Error(message)),
  })
  const connection = await openDatabase()

  const result = runTransaction(connection, () =>
    connection.runStatement("DELETE FROM visits WHERE id = ?", ["a"]),
  )

  await expect(result).rejects.toThrow(StorageFullError)
})
