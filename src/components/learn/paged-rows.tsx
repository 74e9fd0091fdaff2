import { Fragment, type ReactElement, useState } from "react"

import { Button } from "@/components/ui/button"
import { Separator } from "@/components/ui/separator"

const PAGE_SIZE = 25

interface PagedRowsProps<Item> {
  items: Item[]
  initialRowCount?: number
  getKey: (item: Item) => string
  renderRow: (item: Item) => ReactElement
}

/** Mounts rows one page at a time, because a list inside a ScrollView cannot be virtualized. */
export function PagedRows<Item>({
  items,
  initialRowCount = PAGE_SIZE,
  getKey,
  renderRow,
}: PagedRowsProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(initialRowCount)
  const nextPageSize = Math.min(PAGE_SIZE, items.length - rowCount)

  return (
    <>
      {items.slice(0, rowCount).map((item, index) => (
        <Fragment key={getKey(item)}>
          {index > 0 && <Separator />}
          {renderRow(item)}
        </Fragment>
      ))}
      {nextPageSize > 0 && (
        <Button
          label={`Show ${nextPageSize} more`}
          variant="secondary"
          size="compact"
          className="mx-4 mt-2"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  )
}
