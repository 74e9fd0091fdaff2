import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { Image } from "@/components/ui/image"
import { ScalePressable } from "@/components/ui/scale-pressable"
import type { CardPicture } from "@/hooks/use-card-pictures"
import { useServices } from "@/hooks/use-services"
import { mergeClasses } from "@/lib/class-names"

interface PicturePickerProps {
  pictures: CardPicture[]
  selectedId: string
  onSelect: (pictureId: string) => void
  onError: (pictureId: string) => void
}

export function PicturePicker({
  pictures,
  selectedId,
  onSelect,
  onError,
}: PicturePickerProps): ReactElement {
  const { haptics } = useServices()

  function selectPicture(pictureId: string): void {
    haptics.playSelection()
    onSelect(pictureId)
  }

  return (
    <View role="radiogroup" aria-label="Picture">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-0.5 px-3"
      >
        {pictures.map(({ id, label, source }) => (
          <ScalePressable
            key={id}
            role="radio"
            aria-label={label}
            aria-checked={id === selectedId}
            className={mergeClasses(
              "rounded-xl border-2 border-transparent p-0.5",
              id === selectedId && "border-primary",
            )}
            onPress={() => selectPicture(id)}
          >
            <Image
              source={source}
              className="size-14 rounded-lg bg-muted"
              onError={() => onError(id)}
            />
          </ScalePressable>
        ))}
      </ScrollView>
    </View>
  )
}
