import Camera from "lucide-react-native/icons/camera"
import ImageUp from "lucide-react-native/icons/image-up"
import Images from "lucide-react-native/icons/images"
import Trash from "lucide-react-native/icons/trash"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { ActionSheet } from "@/components/ui/action-sheet"
import { SectionHeader } from "@/components/ui/section-header"
import { DateSuggestion } from "@/components/visit-editor/date-suggestion"
import { AddPhotoTile, PendingPhotosTile, PhotoTile } from "@/components/visit-editor/photo-tiles"
import { MAX_PHOTOS_PER_VISIT, type VisitPhoto } from "@/domain/visit"
import { usePhotoPicker } from "@/hooks/use-photo-picker"
import type { VisitEditorStore } from "@/stores/visit-editor-store"

export function PhotosField({ editor }: { editor: VisitEditorStore }): ReactElement {
  const photos = useStore(editor, (state) => state.draft.photos)
  const pickingSource = useStore(editor, (state) => state.pickingSource)
  const pendingCount = useStore(editor, (state) => state.pendingPhotoCount)
  const { removePhoto, setCoverPhoto } = editor.getState()
  const { addFromCamera, addFromLibrary } = usePhotoPicker(editor)
  const [selectedPhoto, setSelectedPhoto] = useState<VisitPhoto | null>(null)

  return (
    <View className="gap-2">
      <SectionHeader title="Photos" detail={`${photos.length} of ${MAX_PHOTOS_PER_VISIT}`} />
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            index={index}
            onPress={() => setSelectedPhoto(photo)}
            onRemove={() => removePhoto(photo)}
          />
        ))}
        {pendingCount > 0 && <PendingPhotosTile pendingCount={pendingCount} />}
        {pendingCount === 0 && photos.length < MAX_PHOTOS_PER_VISIT && (
          <>
            <AddPhotoTile
              label="Camera"
              icon={Camera}
              isBusy={pickingSource === "camera"}
              disabled={pickingSource !== null}
              onPress={addFromCamera}
            />
            <AddPhotoTile
              label="Library"
              icon={Images}
              isBusy={pickingSource === "library"}
              disabled={pickingSource !== null}
              onPress={addFromLibrary}
            />
          </>
        )}
      </View>
      <DateSuggestion editor={editor} />
      {selectedPhoto && (
        <ActionSheet
          title={`Photo ${photos.indexOf(selectedPhoto) + 1}`}
          actions={[
            {
              title: "Make cover photo",
              icon: ImageUp,
              onPress: () => setCoverPhoto(selectedPhoto),
            },
            {
              title: "Remove photo",
              icon: Trash,
              isDestructive: true,
              onPress: () => removePhoto(selectedPhoto),
            },
          ]}
          onClose={() => setSelectedPhoto(null)}
        />
      )}
    </View>
  )
}
