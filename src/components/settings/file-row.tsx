import FileIcon from "lucide-react-native/icons/file"
import type { ReactElement } from "react"

import { InfoItem } from "@/components/ui/list-item"
import { formatFileSize } from "@/domain/file-size"

interface FileRowProps {
  name: string
  byteLength: number | null
}

export function FileRow({ name, byteLength }: FileRowProps): ReactElement {
  return (
    <InfoItem
      icon={FileIcon}
      title={byteLength === null ? "File" : `${formatFileSize(byteLength)} file`}
      description={name}
    />
  )
}
