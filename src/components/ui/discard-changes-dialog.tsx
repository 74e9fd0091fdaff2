import type { ReactElement } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import type { UnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard"

interface DiscardChangesDialogProps {
  guard: UnsavedChangesGuard
  onDiscard?: () => void
}

export function DiscardChangesDialog({
  guard,
  onDiscard,
}: DiscardChangesDialogProps): ReactElement | null {
  function discardChanges(): void {
    onDiscard?.()
    guard.leaveScreen()
  }

  if (!guard.isConfirming) {
    return null
  }
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you’ve entered here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={guard.cancelLeaving}
      onConfirm={discardChanges}
    />
  )
}
