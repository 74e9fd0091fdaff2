import { formatFileSize } from "@/domain/file-size"

it.each([
  [0, "0 KB"],
  [420, "0.4 KB"],
  [9_960, "10 KB"],
  [999_400, "999 KB"],
  [999_600, "1 MB"],
  [8_240_000, "8.2 MB"],
  [186_700_000, "187 MB"],
  [5_600_000_000, "5.6 GB"],
])("formats %i bytes as %s", (byteLength, expected) => {
  expect(formatFileSize(byteLength)).toBe(expected)
})
