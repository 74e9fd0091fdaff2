import FolderOpen from "lucide-react-native/icons/folder-open"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { useAsyncAction } from "@/hooks/use-async-action"
import type { ImportStore } from "@/stores/import-store"

export function ChooseFileButton({ store }: { store: ImportStore }): ReactElement {
  const { isRunning, runAction } = useAsyncAction()
  return (
    <Button
      label="Choose a file"
      icon={FolderOpen}
      className="grow"
      isBusy={isRunning}
      onPress={() => runAction("Couldn’t open your files", store.getState().pickBackup)}
    />
  )
}
