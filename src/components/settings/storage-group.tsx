import Images from "lucide-react-native/icons/images"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import type { ReactElement } from "react"

import { formatMeasuredSize } from "@/components/settings/measured-size"
import { RowGroup } from "@/components/settings/row-group"
import { ValueRow } from "@/components/settings/value-row"
import { formatCount } from "@/domain/text"
import { useRecordCounts } from "@/hooks/use-record-counts"
import { useStorageUsage } from "@/hooks/use-storage-usage"

export function StorageGroup(): ReactElement {
  const measurement = useStorageUsage()
  const counts = useRecordCounts()

  return (
    <RowGroup
      title="Storage used"
      detail={formatMeasuredSize(measurement, (usage) => usage.photoBytes + usage.recordBytes)}
    >
      <ValueRow
        icon={Images}
        title={counts.photos === 0 ? "Photos" : formatCount(counts.photos, "photo")}
        value={formatMeasuredSize(measurement, (usage) => usage.photoBytes)}
      />
      <ValueRow
        icon={NotebookPen}
        title="Notes, sites and trips"
        value={formatMeasuredSize(measurement, (usage) => usage.recordBytes)}
      />
    </RowGroup>
  )
}
