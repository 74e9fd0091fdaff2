import X from "lucide-react-native/icons/x"
import { type ReactElement, useEffect } from "react"
import { Pressable, View } from "react-native"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { announceMessage } from "@/lib/accessibility"
import { mergeClasses } from "@/lib/class-names"

interface BannerProps {
  icon: IconGlyph
  message: string
  action?: { label: string; onPress: () => void }
  onDismiss?: () => void
  className?: string
}

/** An inline notice that stays until its cause is gone or the user dismisses it. */
export function Banner({ icon, message, action, onDismiss, className }: BannerProps): ReactElement {
  useEffect(() => announceMessage(message), [message])

  return (
    <View
      className={mergeClasses(
        "flex-row items-start rounded-xl bg-card pl-4",
        !onDismiss && "pr-4",
        className,
      )}
    >
      <View className="pt-3.5 pr-3">
        <Icon glyph={icon} />
      </View>
      <View className="flex-1">
        <Text role="alert" className={mergeClasses("pt-3.5 text-sm", !action && "pb-3.5")}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="-mt-2 min-h-12 justify-center self-start py-3.5 active:opacity-60"
            onPress={action.onPress}
          >
            <Text className="text-sm font-semibold text-accent">{action.label}</Text>
          </Pressable>
        )}
      </View>
      {onDismiss && <IconButton label="Dismiss" icon={X} variant="subtle" onPress={onDismiss} />}
    </View>
  )
}
