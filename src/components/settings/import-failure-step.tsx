import ShieldCheck from "lucide-react-native/icons/shield-check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"

import { BackupRejectedError } from "@/backup/rejection"
import { ChooseFileButton } from "@/components/settings/choose-file-button"
import { describeImportFailure } from "@/components/settings/failure-messages"
import { FileRow } from "@/components/settings/file-row"
import { RowGroup } from "@/components/settings/row-group"
import { StepLayout } from "@/components/settings/step-layout"
import { InfoItem } from "@/components/ui/list-item"
import type { PickedDocument } from "@/services/document-picker"
import type { ImportStore } from "@/stores/import-store"

interface ImportFailureStepProps {
  store: ImportStore
  document: PickedDocument
  error: unknown
}

export function ImportFailureStep({
  store,
  document,
  error,
}: ImportFailureStepProps): ReactElement {
  const { title, message } = describeImportFailure(error, document.byteLength)
  const detail = error instanceof BackupRejectedError ? error.detail : undefined

  return (
    <StepLayout
      drawing="error"
      title={title}
      message={message}
      footer={<ChooseFileButton store={store} />}
    >
      <RowGroup>
        {detail && (
          <InfoItem
            icon={TriangleAlert}
            title={detail.location}
            description={detail.explanation}
            isDestructive
          />
        )}
        <FileRow name={document.name} byteLength={document.byteLength} />
        <InfoItem
          icon={ShieldCheck}
          title="Your journal is safe"
          description="Nothing on this phone has changed."
        />
      </RowGroup>
    </StepLayout>
  )
}
