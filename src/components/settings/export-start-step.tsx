import HardDrive from "lucide-react-native/icons/hard-drive"
import LockOpen from "lucide-react-native/icons/lock-open"
import type { ReactElement } from "react"
import { View } from "react-native"

import { estimateExportBytes } from "@/backup/storage-usage"
import { formatMeasuredSize } from "@/components/settings/measured-size"
import { RECORD_KINDS } from "@/components/settings/record-kinds"
import { RowGroup } from "@/components/settings/row-group"
import { StepLayout } from "@/components/settings/step-layout"
import { ValueRow } from "@/components/settings/value-row"
import { Button } from "@/components/ui/button"
import { InfoItem } from "@/components/ui/list-item"
import { Text } from "@/components/ui/text"
import { formatInteger } from "@/domain/text"
import { useRecordCounts } from "@/hooks/use-record-counts"
import { useStorageUsage } from "@/hooks/use-storage-usage"
import { joinLabelParts } from "@/lib/accessibility"

interface ExportStartStepProps {
  onStart: (requiredBytes: number) => void
}

export function ExportStartStep({ onStart }: ExportStartStepProps): ReactElement {
  const measurement = useStorageUsage()
  const expectedBytes =
    measurement.status === "measured" ? estimateExportBytes(measurement.usage) : 0

  return (
    <StepLayout
      drawing="backup"
      title="Everything in one file"
      message="Your whole journal, with every photo, ready for safekeeping or a new phone."
      footer={
        <Button
          label="Create backup"
          className="grow"
          disabled={measurement.status === "measuring"}
          onPress={() => onStart(expectedBytes)}
        />
      }
    >
      <RowGroup>
        <RecordCountGrid />
        <ValueRow
          icon={HardDrive}
          title="Expected size"
          value={formatMeasuredSize(measurement, estimateExportBytes)}
        />
        <InfoItem
          icon={LockOpen}
          title="Not encrypted"
          description="Anyone with the file can see what’s in it."
        />
      </RowGroup>
    </StepLayout>
  )
}

function RecordCountGrid(): ReactElement {
  const counts = useRecordCounts()
  return (
    <View className="flex-row flex-wrap px-2 py-2">
      {RECORD_KINDS.map(({ kind, title }) => (
        <View
          key={kind}
          accessible
          role="group"
          aria-label={joinLabelParts(title, formatInteger(counts[kind]))}
          className="min-w-[33%] grow items-center px-2 py-2"
        >
          <Text variant="display" className="text-3xl">
            {formatInteger(counts[kind])}
          </Text>
          <Text variant="secondary" className="-mt-1">
            {title}
          </Text>
        </View>
      ))}
    </View>
  )
}
