import RotateCw from "lucide-react-native/icons/rotate-cw"
import { type ReactElement, useEffect } from "react"
import { ScrollView } from "react-native"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { useServices } from "@/hooks/use-services"

interface FailureViewProps {
  title: string
  message: string
  onRetry: () => void
}

/** Replaces the whole app when it cannot start or render. */
export function FailureView({ title, message, onRetry }: FailureViewProps): ReactElement {
  const { hideSplashScreen } = useServices()
  useEffect(() => hideSplashScreen(), [hideSplashScreen])

  return (
    <ScrollView className="bg-background" contentContainerClassName="grow py-12">
      <EmptyState drawing="error" title={title} message={message}>
        <Button label="Retry" icon={RotateCw} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  )
}
