import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"

import { MergeSummary } from "@/components/settings/merge-summary"
import { StepLayout } from "@/components/settings/step-layout"
import { Button } from "@/components/ui/button"
import type { MergePlan } from "@/domain/merge"

interface ImportResultStepProps {
  title: string
  message: string
  plan: MergePlan
}

export function ImportResultStep({ title, message, plan }: ImportResultStepProps): ReactElement {
  const navigation = useNavigation()
  return (
    <StepLayout
      drawing="success"
      title={title}
      message={message}
      footer={<Button label="Done" className="grow" onPress={() => navigation.goBack()} />}
    >
      <MergeSummary plan={plan} />
    </StepLayout>
  )
}
