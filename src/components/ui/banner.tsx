import X from "lucide-react-native/icons/x"
import { type ReactElement, useEffect } from "react"
import { View } from "react-native"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { TextButton } from "@/components/ui/text-button"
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
        {action && <TextButton className="-mt-2" {...action} />}
      </View>
      {onDismiss && <IconButton label="Dismiss" icon={X} variant="subtle" onPress={onDismiss} />}
    </View>
  )
}
