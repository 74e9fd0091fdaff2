import { type ReactElement, type ReactNode, type Ref, useState } from "react"
import { View } from "react-native"
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { ActionBar } from "@/components/ui/action-bar"

/** Leaves room under the caret for the field's error or counter. */
const CARET_MARGIN = 48

export type FormScrollView = KeyboardAwareScrollViewRef

interface FormLayoutProps {
  /** The buttons of the action bar. */
  footer: ReactNode
  scrollViewRef?: Ref<FormScrollView>
  children: ReactNode
}

/** Scrolls the focused field into view, and keeps the action bar above the keyboard. */
export function FormLayout({ footer, scrollViewRef, children }: FormLayoutProps): ReactElement {
  const insets = useSafeAreaInsets()
  const [actionBarHeight, setActionBarHeight] = useState(0)

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight - insets.bottom + CARET_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-6 px-4 pt-2 pb-6">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setActionBarHeight(nativeEvent.layout.height)}
      >
        <ActionBar>{footer}</ActionBar>
      </KeyboardStickyView>
    </>
  )
}
