import { type ReactElement, useEffect, useState } from "react"
import { useStore } from "zustand"

import { ImportFailureStep } from "@/components/settings/import-failure-step"
import { ImportResultStep } from "@/components/settings/import-result-step"
import { ImportReviewStep } from "@/components/settings/import-review-step"
import { ImportStartStep } from "@/components/settings/import-start-step"
import { ProgressStep } from "@/components/settings/progress-step"
import { BackButton } from "@/components/ui/back-button"
import { Screen } from "@/components/ui/screen"
import { useServices } from "@/hooks/use-services"
import { useStores } from "@/hooks/use-stores"
import { useToasts } from "@/hooks/use-toasts"
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard"
import { createImportStore } from "@/stores/import-store"

export function ImportScreen(): ReactElement {
  const services = useServices()
  const stores = useStores()
  const { showSuccess } = useToasts()
  const [store] = useState(() => createImportStore(services, stores))
  const { step, commitImport, cancelImport } = useStore(store)
  const isCommitting = step.status === "committing"

  // Leaving is blocked during the commit. At any other time it cancels the import.
  useUnsavedChangesGuard(isCommitting)
  useEffect(() => () => cancelImport(), [cancelImport])

  async function confirmImport(): Promise<void> {
    const newBadges = await commitImport()
    if (newBadges.length > 0) {
      showSuccess("Import complete", newBadges)
    }
  }

  return (
    <Screen title="Import" leading={!isCommitting && <BackButton />}>
      {step.status === "idle" && <ImportStartStep store={store} />}
      {step.status === "reading" && (
        <ProgressStep
          title="Checking your backup"
          message="Nothing has changed yet. Keep Clerestory open until it’s done."
          fraction={step.fraction}
          onCancel={cancelImport}
        />
      )}
      {(step.status === "staged" || step.status === "committing") && (
        <ImportReviewStep
          backup={step.backup}
          isCommitting={isCommitting}
          onConfirm={() => void confirmImport()}
          onCancel={cancelImport}
        />
      )}
      {step.status === "committed" && (
        <ImportResultStep
          title="Import complete"
          message="The backup is now part of your journal."
          plan={step.backup}
        />
      )}
      {step.status === "up-to-date" && (
        <ImportResultStep
          title="You’re up to date"
          message="This backup has nothing newer than what’s on this phone."
          plan={step.backup}
        />
      )}
      {step.status === "failed" && (
        <ImportFailureStep store={store} document={step.document} error={step.error} />
      )}
    </Screen>
  )
}
