import { cva, type VariantProps } from "class-variance-authority"
import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import { mergeClasses } from "@/lib/class-names"

const getTextClasses = cva("text-foreground", {
  variants: {
    variant: {
      display: "font-serif text-4xl leading-tight",
      heading: "font-serif text-2xl",
      title: "font-serif text-xl leading-tight",
      reading: "font-serif-regular text-xl",
      body: "text-base",
      label: "text-base font-medium",
      secondary: "text-sm text-muted-foreground",
      caption: "text-xs text-muted-foreground",
    },
  },
  defaultVariants: { variant: "body" },
})

/** Large titles grow less than body text, as the system's own do, so that long words still fit. */
const MAX_TITLE_SCALE = 1.5

export type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>

export function Text({ variant, className, ...props }: TextProps): ReactElement {
  const isLargeTitle = variant === "display" || variant === "heading"
  return (
    <NativeText
      maxFontSizeMultiplier={isLargeTitle ? MAX_TITLE_SCALE : undefined}
      className={mergeClasses(getTextClasses({ variant }), className)}
      {...props}
    />
  )
}
