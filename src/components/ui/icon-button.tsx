import { cva } from "class-variance-authority"
import type { ReactElement } from "react"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { ScalePressable, type ScalePressableProps } from "@/components/ui/scale-pressable"
import { Spinner } from "@/components/ui/spinner"
import { mergeClasses } from "@/lib/class-names"
import type { ThemeColor } from "@/lib/theme"

const getIconButtonClasses = cva("items-center justify-center rounded-full", {
  variants: {
    variant: {
      plain: "size-12 active:bg-muted",
      subtle: "size-12 active:bg-muted",
      /** Over an image. */
      overlay: "size-12 bg-scrim",
      /** Over the map. */
      elevated: "size-14 bg-elevated shadow-lg",
      /** A screen's floating main action. */
      floating: "size-14 bg-primary shadow-lg",
    },
  },
})

const ICON_COLORS = {
  plain: "foreground",
  subtle: "muted-foreground",
  overlay: "scrim-foreground",
  elevated: "foreground",
  floating: "primary-foreground",
} satisfies Record<string, ThemeColor>

export interface IconButtonProps extends Omit<ScalePressableProps, "children"> {
  /** Read by screen readers. */
  label: string
  icon: IconGlyph
  variant?: keyof typeof ICON_COLORS
  isFilled?: boolean
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean
}

export function IconButton({
  label,
  icon,
  variant = "plain",
  isFilled,
  isBusy = false,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const color = ICON_COLORS[variant]
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      className={mergeClasses(
        getIconButtonClasses({ variant }),
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {isBusy ? (
        <Spinner label="Working" color={color} />
      ) : (
        <Icon glyph={icon} color={color} size={22} isFilled={isFilled} />
      )}
    </ScalePressable>
  )
}
