import { PortalHost } from "@rn-primitives/portal"
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from "react"
import { View } from "react-native"
import Animated, { FadeIn } from "react-native-reanimated"

const FADE_DURATION_MS = 150

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null)

/** Draws sheets and dialogs above `children`, and hides `children` from TalkBack meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0)
  return (
    <OverlayCountContext value={setOverlayCount}>
      <View
        className="flex-1"
        collapsable={false}
        importantForAccessibility={overlayCount > 0 ? "no-hide-descendants" : "auto"}
      >
        {children}
      </View>
      <PortalHost />
    </OverlayCountContext>
  )
}

/** The dimmed full-screen layer that holds one sheet or dialog. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const setOverlayCount = use(OverlayCountContext)

  useEffect(() => {
    setOverlayCount?.((count) => count + 1)
    return () => setOverlayCount?.((count) => count - 1)
  }, [setOverlayCount])

  return (
    <Animated.View
      accessibilityViewIsModal
      entering={FadeIn.duration(FADE_DURATION_MS)}
      className="absolute inset-0 bg-scrim"
    >
      {children}
    </Animated.View>
  )
}
