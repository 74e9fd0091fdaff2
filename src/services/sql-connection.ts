type SqlValue = string | number | null

export interface SqlConnection {
  executeScript: (sql: string) => Promise<void>
  runStatement: (sql: string, parameters: SqlValue[]) => Promise<void>
  selectRows: <Row>(sql: string) => Promise<Row[]>
}
