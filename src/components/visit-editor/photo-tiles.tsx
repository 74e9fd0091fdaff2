import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { LiveText } from "@/components/ui/live-text"
import { ScalePressable } from "@/components/ui/scale-pressable"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import { PhotoImage } from "@/components/visits/photo-image"
import type { VisitPhoto } from "@/domain/visit"

const TILE_CLASS_NAME = "aspect-square w-1/3 p-1"

interface PhotoTileProps {
  photo: VisitPhoto
  index: number
  onPress: () => void
  onRemove: () => void
}

export function PhotoTile({ photo, index, onPress, onRemove }: PhotoTileProps): ReactElement {
  const isCover = index === 0
  return (
    <View className={TILE_CLASS_NAME}>
      <ScalePressable
        aria-label={isCover ? "Photo 1, cover" : `Photo ${index + 1}`}
        className="flex-1"
        onPress={onPress}
      >
        <PhotoImage photo={photo} className="flex-1 rounded-lg bg-muted" />
        {isCover && (
          <View className="absolute bottom-1.5 left-1.5 rounded-full bg-primary px-2 py-0.5">
            <Text className="text-xs font-medium text-primary-foreground">Cover</Text>
          </View>
        )}
      </ScalePressable>
      <Pressable
        role="button"
        aria-label={`Remove photo ${index + 1}`}
        className="absolute top-0 right-0 size-12 items-center justify-center active:opacity-60"
        onPress={onRemove}
      >
        <View className="size-7 items-center justify-center rounded-full bg-scrim">
          <Icon glyph={X} color="scrim-foreground" size={16} />
        </View>
      </Pressable>
    </View>
  )
}

export function PendingPhotosTile({ pendingCount }: { pendingCount: number }): ReactElement {
  return (
    <View className={TILE_CLASS_NAME}>
      <View className="flex-1 items-center justify-center gap-1 rounded-lg bg-card">
        <Spinner label="Adding photos" />
        <LiveText variant="secondary">{`${pendingCount} to go`}</LiveText>
      </View>
    </View>
  )
}

interface AddPhotoTileProps {
  label: string
  icon: IconGlyph
  /** Shows a spinner in place of the icon. */
  isBusy: boolean
  disabled: boolean
  onPress: () => void
}

export function AddPhotoTile({
  label,
  icon,
  isBusy,
  ...pressableProps
}: AddPhotoTileProps): ReactElement {
  return (
    <View className="w-1/3 grow p-1">
      <ScalePressable
        aria-label={label}
        aria-busy={isBusy}
        className="grow items-center justify-center gap-1 rounded-lg bg-card py-4"
        {...pressableProps}
      >
        <View className="h-5.5 justify-center">
          {isBusy ? <Spinner label="Loading photos" /> : <Icon glyph={icon} size={22} />}
        </View>
        <Text variant="secondary" numberOfLines={1}>
          {label}
        </Text>
      </ScalePressable>
    </View>
  )
}
