import type { ReactElement } from "react"

import { Image, type ImageProps } from "@/components/ui/image"
import type { VisitPhoto } from "@/domain/visit"
import { getPhotoPath } from "@/files/photo-files"
import { useServices } from "@/hooks/use-services"

interface PhotoImageProps extends Omit<ImageProps, "source"> {
  photo: VisitPhoto
}

export function PhotoImage({ photo, ...imageProps }: PhotoImageProps): ReactElement {
  const { fileSystem } = useServices()
  return (
    <Image
      testID="photo"
      source={{ uri: fileSystem.getUri(getPhotoPath(photo)) }}
      recyclingKey={photo.id}
      {...imageProps}
    />
  )
}
