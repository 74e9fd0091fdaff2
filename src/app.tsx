import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { ErrorBoundary } from "@/components/app/error-boundary"
import { StartupGate } from "@/components/app/startup-gate"
import { ToastHost } from "@/components/ui/toast-host"
import { ServicesContext } from "@/hooks/use-services"
import { RootNavigator } from "@/navigation/root-navigator"
import type { Services } from "@/services/services"

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <StartupGate>
                <RootNavigator />
              </StartupGate>
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  )
}
