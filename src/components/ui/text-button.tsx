import type { ReactElement } from "react"
import { Pressable, type PressableProps } from "react-native"

import { Text } from "@/components/ui/text"
import { mergeClasses } from "@/lib/class-names"

interface TextButtonProps extends Omit<PressableProps, "children"> {
  label: string
}

/** The action under a message, aligned with the message's text. */
export function TextButton({ label, className, ...props }: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClasses(
        "min-h-12 min-w-12 justify-center self-start py-3.5 active:opacity-60",
        className,
      )}
      {...props}
    >
      <Text className="text-sm font-semibold text-accent">{label}</Text>
    </Pressable>
  )
}
