import { cva } from "class-variance-authority"
import type { ReactElement } from "react"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { ScalePressable, type ScalePressableProps } from "@/components/ui/scale-pressable"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import { mergeClasses } from "@/lib/class-names"
import { type ThemeColor, useThemeColor } from "@/lib/theme"

const getButtonClasses = cva(
  "min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-full",
  {
    variants: {
      variant: {
        primary: "bg-primary",
        secondary: "bg-muted",
        ghost: "bg-transparent",
        destructive: "bg-destructive",
      },
      size: { regular: "px-5 py-3.5", compact: "px-4 py-2" },
    },
  },
)

const CONTENT_COLORS = {
  primary: "primary-foreground",
  secondary: "foreground",
  ghost: "foreground",
  destructive: "primary-foreground",
} satisfies Record<string, ThemeColor>

interface ButtonProps extends Omit<ScalePressableProps, "children"> {
  label: string
  icon?: IconGlyph
  variant?: keyof typeof CONTENT_COLORS
  size?: "regular" | "compact"
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const contentColor = CONTENT_COLORS[variant]
  const textColor = useThemeColor(contentColor)

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={mergeClasses(
        getButtonClasses({ variant, size }),
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {isBusy && <Spinner label="Working" color={contentColor} />}
      {!isBusy && icon && <Icon glyph={icon} color={contentColor} size={18} />}
      <Text
        className={mergeClasses(
          "shrink text-center font-semibold",
          size === "compact" && "text-sm",
        )}
        style={{ color: textColor }}
      >
        {label}
      </Text>
    </ScalePressable>
  )
}
