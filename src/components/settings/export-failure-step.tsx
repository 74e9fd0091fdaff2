import RotateCw from "lucide-react-native/icons/rotate-cw"
import type { ReactElement } from "react"

import { describeExportFailure } from "@/components/settings/failure-messages"
import { StepLayout } from "@/components/settings/step-layout"
import { Button } from "@/components/ui/button"

interface ExportFailureStepProps {
  error: unknown
  requiredBytes: number
  onRetry: () => void
}

export function ExportFailureStep({
  error,
  requiredBytes,
  onRetry,
}: ExportFailureStepProps): ReactElement {
  const { title, message } = describeExportFailure(error, requiredBytes)
  return (
    <StepLayout
      drawing="error"
      title={title}
      message={message}
      footer={<Button label="Try again" icon={RotateCw} className="grow" onPress={onRetry} />}
    />
  )
}
