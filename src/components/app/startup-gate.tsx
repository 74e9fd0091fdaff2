import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { FailureView } from "@/components/app/failure-view"
import { Spinner } from "@/components/ui/spinner"
import { useStartup } from "@/hooks/use-startup"
import { StoresContext } from "@/hooks/use-stores"

/** Renders `children` once the fonts and the stores have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement {
  const { startup, retryStartup } = useStartup()

  if (startup.status === "loading") {
    return (
      <View className="flex-1 justify-center bg-background">
        <Spinner label="Opening Clerestory" />
      </View>
    )
  }
  if (startup.status === "failed") {
    return (
      <FailureView
        title="Couldn’t open your journal"
        message={startup.message}
        onRetry={retryStartup}
      />
    )
  }
  return <StoresContext value={startup.stores}>{children}</StoresContext>
}
