import { StatusBar } from "expo-status-bar"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactElement, useRef, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Gallery, type GalleryRefType, type SwipeDirection } from "react-native-zoom-toolkit"

import { CloseButton } from "@/components/ui/back-button"
import { IconButton } from "@/components/ui/icon-button"
import { LiveText } from "@/components/ui/live-text"
import { ZoomablePhoto } from "@/components/visits/zoomable-photo"
import type { ImageSize } from "@/domain/photo"
import { useVisitWithSite } from "@/hooks/use-visits"
import type { RootScreenProps } from "@/navigation/routes"

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<"PhotoViewer">): ReactElement {
  const { visitId, initialIndex } = route.params
  const photos = useVisitWithSite(visitId)?.visit.photos ?? []
  const insets = useSafeAreaInsets()
  const windowSize = useWindowDimensions()
  const [containerSize, setContainerSize] = useState<ImageSize>(windowSize)
  const [photoIndex, setPhotoIndex] = useState(initialIndex)
  const galleryRef = useRef<GalleryRefType>(null)

  function showPhoto(index: number): void {
    setPhotoIndex(index)
    galleryRef.current?.setIndex(index)
  }

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === "down") {
      navigation.goBack()
    }
  }

  return (
    <View
      className="flex-1 bg-black"
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        keyExtractor={(photo) => photo.id}
        renderItem={(photo) => <ZoomablePhoto photo={photo} containerSize={containerSize} />}
        onIndexChange={setPhotoIndex}
        onSwipe={handleSwipe}
      />
      <View className="absolute left-3 mt-1" style={{ top: insets.top }}>
        <CloseButton variant="overlay" />
      </View>
      <View
        className="absolute mb-3 flex-row items-center self-center rounded-full bg-scrim"
        style={{ bottom: insets.bottom }}
      >
        <IconButton
          label="Previous photo"
          icon={ChevronLeft}
          variant="overlay"
          className="bg-transparent"
          disabled={photoIndex === 0}
          onPress={() => showPhoto(photoIndex - 1)}
        />
        <LiveText className="px-2 text-sm font-medium text-scrim-foreground">{`${photoIndex + 1} of ${photos.length}`}</LiveText>
        <IconButton
          label="Next photo"
          icon={ChevronRight}
          variant="overlay"
          className="bg-transparent"
          disabled={photoIndex === photos.length - 1}
          onPress={() => showPhoto(photoIndex + 1)}
        />
      </View>
    </View>
  )
}
