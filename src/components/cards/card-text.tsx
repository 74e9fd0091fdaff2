import type { ReactElement, ReactNode } from "react"
import { Text } from "react-native"

import { toPoints } from "@/components/cards/card-units"
import { mergeClasses } from "@/lib/class-names"

/** `lineHeight` and `letterSpacing` are multiples of the font size. */
const VARIANTS = {
  title: { className: "font-serif", lineHeight: 1.14, letterSpacing: -0.01, maxLineCount: 5 },
  label: {
    className: "font-serif uppercase",
    lineHeight: 1.4,
    letterSpacing: 0.14,
    maxLineCount: 3,
  },
  excerpt: { className: "font-serif-italic", lineHeight: 1.3, letterSpacing: 0, maxLineCount: 6 },
}

/** Newsreader's capitals sit above the middle of a line. This padding centers them. */
const TOP_PADDING_RATIO = 0.2

interface CardTextProps {
  variant: keyof typeof VARIANTS
  /** In pixels. */
  size: number
  color: string
  className?: string
  children: ReactNode
}

/** Text that ignores the theme and the system's text size. */
export function CardText({
  variant,
  size,
  color,
  className,
  children,
}: CardTextProps): ReactElement {
  const typography = VARIANTS[variant]
  const fontSize = toPoints(size)
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={typography.maxLineCount}
      className={mergeClasses(typography.className, className)}
      style={{
        color,
        fontSize,
        lineHeight: fontSize * typography.lineHeight,
        letterSpacing: fontSize * typography.letterSpacing,
        paddingTop: fontSize * TOP_PADDING_RATIO,
      }}
    >
      {children}
    </Text>
  )
}
