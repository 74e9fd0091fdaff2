import FolderDown from "lucide-react-native/icons/folder-down"
import ImageOff from "lucide-react-native/icons/image-off"
import Share from "lucide-react-native/icons/share"
import type { ReactElement } from "react"
import { Platform } from "react-native"

import type { ExportedBackup } from "@/backup/export-backup"
import { FileRow } from "@/components/settings/file-row"
import { RowGroup } from "@/components/settings/row-group"
import { StepLayout } from "@/components/settings/step-layout"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { formatCount } from "@/domain/text"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useToasts } from "@/hooks/use-toasts"
import type { ExportStore } from "@/stores/export-store"

interface ExportReadyStepProps {
  store: ExportStore
  backup: ExportedBackup
}

export function ExportReadyStep({ store, backup }: ExportReadyStepProps): ReactElement {
  const saveAction = useAsyncAction()
  const shareAction = useAsyncAction()
  const { showSuccess, showError } = useToasts()
  const isComplete = backup.skippedPhotoCount === 0

  async function saveBackup(): Promise<void> {
    const { status } = await store.getState().saveBackup(backup)
    if (status === "saved") {
      showSuccess("Backup saved")
    } else if (status === "name-taken") {
      showError("Backup not saved", "That folder already has a file with this name.")
    }
  }

  // No toast follows, because the share sheet does not report whether the user canceled.
  function shareBackup(): Promise<void> {
    return store.getState().shareBackup(backup)
  }

  return (
    <StepLayout
      drawing={isComplete ? "success" : "backup"}
      title={
        isComplete
          ? "Your backup is ready"
          : `Ready, except for ${formatCount(backup.skippedPhotoCount, "photo")}`
      }
      message="Clerestory doesn’t keep the file, so save it to a cloud drive or your computer now."
      footer={
        <>
          {/* The iOS share sheet has Save to Files. Android's may have no equivalent. */}
          {Platform.OS !== "ios" && (
            <Button
              label="Save to folder"
              icon={FolderDown}
              variant="secondary"
              className="grow px-2"
              isBusy={saveAction.isRunning}
              onPress={() => saveAction.runAction("Backup not saved", saveBackup)}
            />
          )}
          <Button
            label={Platform.OS === "ios" ? "Save or share" : "Share"}
            icon={Share}
            className="grow px-2"
            isBusy={shareAction.isRunning}
            onPress={() => shareAction.runAction("Couldn’t share the backup", shareBackup)}
          />
        </>
      }
    >
      {!isComplete && (
        <Banner
          icon={ImageOff}
          message={`The backup leaves out ${formatCount(backup.skippedPhotoCount, "missing or damaged photo")}. Everything else is in it.`}
          className="mx-4"
        />
      )}
      <RowGroup>
        <FileRow name={backup.fileName} byteLength={backup.byteLength} />
      </RowGroup>
    </StepLayout>
  )
}
