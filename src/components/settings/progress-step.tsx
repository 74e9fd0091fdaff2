import type { ReactElement } from "react"
import { View } from "react-native"

import { StepLayout } from "@/components/settings/step-layout"
import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"

interface ProgressStepProps {
  title: string
  message: string
  fraction: number
  onCancel: () => void
}

export function ProgressStep({
  title,
  message,
  fraction,
  onCancel,
}: ProgressStepProps): ReactElement {
  return (
    <StepLayout drawing="backup" title={title} message={message}>
      <View className="gap-3 px-10">
        <ProgressBar label={title} fraction={fraction} color="accent" />
        <Text aria-hidden variant="secondary" className="text-center">
          {fraction === 0 ? "Getting ready…" : `${Math.round(fraction * 100)}%`}
        </Text>
      </View>
      {/* Not in the action bar, where the second half of a double tap would press it. */}
      <Button
        label="Cancel"
        variant="secondary"
        className="mt-4 self-center px-10"
        onPress={onCancel}
      />
    </StepLayout>
  )
}
