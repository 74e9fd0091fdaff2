import type { ReactElement, ReactNode } from "react"
import { Pressable, type PressableProps, View } from "react-native"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { mergeClasses } from "@/lib/class-names"

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 px-4 py-3"

interface ItemContentProps {
  title: string
  description?: string
  icon?: IconGlyph
  trailing?: ReactNode
  isDestructive?: boolean
}

function ItemContent({
  title,
  description,
  icon,
  trailing,
  isDestructive,
}: ItemContentProps): ReactElement {
  return (
    <>
      {icon && <Icon glyph={icon} color={isDestructive ? "destructive" : "foreground"} />}
      <View className="flex-1">
        <Text variant="label" className={mergeClasses(isDestructive && "text-destructive")}>
          {title}
        </Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </View>
      {trailing}
    </>
  )
}

type ListItemProps = ItemContentProps & Omit<PressableProps, "children">

/** A pressable full-width row, for sheets and grouped lists. */
export function ListItem({
  title,
  description,
  icon,
  trailing,
  isDestructive,
  className,
  ...pressableProps
}: ListItemProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClasses(ROW_CLASS_NAME, "active:bg-muted", className)}
      {...pressableProps}
    >
      <ItemContent
        title={title}
        description={description}
        icon={icon}
        trailing={trailing}
        isDestructive={isDestructive}
      />
    </Pressable>
  )
}

/** The same row, for information that has no action. */
export function InfoItem(props: ItemContentProps): ReactElement {
  return (
    <View accessible className={ROW_CLASS_NAME}>
      <ItemContent {...props} />
    </View>
  )
}
