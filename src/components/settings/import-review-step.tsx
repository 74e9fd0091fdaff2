import ArrowDownUp from "lucide-react-native/icons/arrow-down-up"
import ImageOff from "lucide-react-native/icons/image-off"
import { type ReactElement, useState } from "react"

import type { StagedBackup } from "@/backup/stage-backup"
import { MergeSummary } from "@/components/settings/merge-summary"
import { RowGroup } from "@/components/settings/row-group"
import { StepLayout } from "@/components/settings/step-layout"
import { ValueRow } from "@/components/settings/value-row"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { InfoItem } from "@/components/ui/list-item"
import { formatLongDate, toCalendarDate } from "@/domain/calendar-date"
import { formatCount } from "@/domain/text"

const REMOVAL_REASON = "A later edit in the backup replaces a visit’s photos too."

function formatOrigin(exportedAt: string | undefined): string {
  return exportedAt === undefined
    ? "This backup has no date."
    : `This backup is from ${formatLongDate(toCalendarDate(new Date(exportedAt)))}.`
}

interface ImportReviewStepProps {
  backup: StagedBackup
  isCommitting: boolean
  onConfirm: () => void
  onCancel: () => void
}

export function ImportReviewStep({
  backup,
  isCommitting,
  onConfirm,
  onCancel,
}: ImportReviewStepProps): ReactElement {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const removesPhotos = backup.removedPhotoCount > 0
  const removedPhotos = formatCount(backup.removedPhotoCount, "photo")

  function confirmRemoval(): void {
    setIsConfirmingRemoval(false)
    onConfirm()
  }

  return (
    <>
      <StepLayout
        drawing="backup"
        title={isCommitting ? "Adding to your journal" : "Ready to import"}
        message={`${formatOrigin(backup.exportedAt)} Visits that are only on this phone will stay.`}
        footer={
          <>
            <Button
              label="Cancel"
              variant="secondary"
              className="grow"
              disabled={isCommitting}
              onPress={onCancel}
            />
            <Button
              label="Import"
              className="grow"
              isBusy={isCommitting}
              onPress={removesPhotos ? () => setIsConfirmingRemoval(true) : onConfirm}
            />
          </>
        }
      >
        {removesPhotos && (
          <RowGroup>
            <InfoItem
              icon={ImageOff}
              title={`${removedPhotos} will be removed`}
              description={REMOVAL_REASON}
              isDestructive
            />
          </RowGroup>
        )}
        <MergeSummary plan={backup}>
          {backup.newSort && <ValueRow icon={ArrowDownUp} title="Sort order" value="Updated" />}
        </MergeSummary>
      </StepLayout>
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={`Remove ${removedPhotos}?`}
          message={`${REMOVAL_REASON} To keep a copy, export a backup first.`}
          confirmLabel="Import and remove"
          cancelLabel="Not now"
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  )
}
