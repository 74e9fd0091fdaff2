import * as Dialog from "@rn-primitives/dialog"
import X from "lucide-react-native/icons/x"
import { type ReactElement, type ReactNode, useEffect } from "react"
import { Keyboard, Pressable, useWindowDimensions, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, { FadeInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "@/components/ui/icon-button"
import { Overlay } from "@/components/ui/overlay"
import { Text } from "@/components/ui/text"

const TOP_MARGIN = 8
const SLIDE_DURATION_MS = 200

interface SheetProps {
  title: string
  onClose: () => void
  /** For content whose height changes while it is open, such as search results. */
  isFullHeight?: boolean
  /**
   * Rendered through a portal, one commit after the sheet's owner. A text input's state must
   * therefore live inside `children`, or fast typing loses characters.
   */
  children: ReactNode
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, isFullHeight, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()
  const topOffset = insets.top + TOP_MARGIN
  const maxHeight = useWindowDimensions().height - topOffset

  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Dialog.Root open onOpenChange={onClose} className="absolute">
      <Dialog.Portal>
        <Overlay>
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, justifyContent: "flex-end", paddingTop: topOffset }}
          >
            <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
            {/* By default Content claims every touch, which stops its scroll views from scrolling. */}
            <Dialog.Content
              aria-label={title}
              className="shrink"
              onStartShouldSetResponder={undefined}
            >
              <Animated.View
                entering={FadeInDown.duration(SLIDE_DURATION_MS)}
                className="shrink overflow-hidden rounded-t-3xl bg-elevated"
                style={{
                  maxHeight,
                  height: isFullHeight ? maxHeight : undefined,
                  paddingBottom: insets.bottom,
                }}
              >
                <View className="flex-row items-center pt-3 pr-1 pb-1 pl-4">
                  <View className="flex-1">
                    <Dialog.Title asChild numberOfLines={2}>
                      <Text variant="heading">{title}</Text>
                    </Dialog.Title>
                  </View>
                  <IconButton label="Close" icon={X} variant="subtle" onPress={onClose} />
                </View>
                {children}
              </Animated.View>
            </Dialog.Content>
          </KeyboardAvoidingView>
        </Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  )
}
