import type { ReactElement, ReactNode } from "react"

import { RECORD_KINDS } from "@/components/settings/record-kinds"
import { RowGroup } from "@/components/settings/row-group"
import { ValueRow } from "@/components/settings/value-row"
import type { MergeCounts, MergePlan } from "@/domain/merge"
import { formatInteger } from "@/domain/text"
import { joinLabelParts } from "@/lib/accessibility"

/** "3 new, 1 updated", or an empty string if the backup has no such records. */
function formatCounts({ addedCount, updatedCount, unchangedCount }: MergeCounts): string {
  return joinLabelParts(
    addedCount > 0 && `${formatInteger(addedCount)} new`,
    updatedCount > 0 && `${formatInteger(updatedCount)} updated`,
    unchangedCount > 0 && `${formatInteger(unchangedCount)} unchanged`,
  )
}

interface MergeSummaryProps {
  plan: MergePlan
  /** Further rows. */
  children?: ReactNode
}

export function MergeSummary({ plan, children }: MergeSummaryProps): ReactElement {
  return (
    <RowGroup>
      {RECORD_KINDS.map(({ kind, title, icon }) => {
        const value = formatCounts(plan.counts[kind])
        return value !== "" && <ValueRow key={kind} icon={icon} title={title} value={value} />
      })}
      {children}
    </RowGroup>
  )
}
