import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { mergeClasses } from "@/lib/class-names"

/** The round mark for something done. Its row's label carries the state. */
export function CheckMark({ className }: { className?: string }): ReactElement {
  return (
    <View
      className={mergeClasses(
        "size-6 items-center justify-center rounded-full bg-primary",
        className,
      )}
    >
      <Icon glyph={Check} color="primary-foreground" size={14} strokeWidth={3} />
    </View>
  )
}

/** The box of a row that has the checkbox role. */
export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <CheckMark className="rounded-md" />
  ) : (
    <View className="size-6 rounded-md border border-muted-foreground" />
  )
}
