import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ScalePressable } from "@/components/ui/scale-pressable"
import { PhotoImage } from "@/components/visits/photo-image"
import type { Visit } from "@/domain/visit"

const COLUMN_COUNT = 3

/** The cover spans the grid. Photos that would leave the last row short are shown wider. */
function getTileClassName(index: number, photoCount: number): string {
  if (index === 0 || photoCount === 2) {
    return "aspect-4/3 w-full"
  }
  const halfWidthCount = [0, 4, 2][(photoCount - 1) % COLUMN_COUNT] ?? 0
  return index <= halfWidthCount ? "aspect-4/3 w-1/2" : "aspect-square w-1/3"
}

export function VisitPhotoGrid({ visit }: { visit: Visit }): ReactElement {
  const navigation = useNavigation()
  const photoCount = visit.photos.length

  return (
    <View className="mx-3.5 flex-row flex-wrap">
      {visit.photos.map((photo, index) => (
        <ScalePressable
          key={photo.id}
          aria-label={`View photo ${index + 1} of ${photoCount}`}
          className={`p-0.5 ${getTileClassName(index, photoCount)}`}
          onPress={() =>
            navigation.navigate("PhotoViewer", { visitId: visit.id, initialIndex: index })
          }
        >
          <PhotoImage photo={photo} className="flex-1 rounded-lg bg-muted" />
        </ScalePressable>
      ))}
    </View>
  )
}
