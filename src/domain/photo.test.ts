import { getPhotoResize, parseExifDate } from "@/domain/photo"

it.each([
  ["a landscape photo by its width", { width: 4032, height: 3024 }, { width: 2048 }],
  ["a portrait photo by its height", { width: 3024, height: 4032 }, { height: 2048 }],
])("resizes %s", (_description, size, expected) => {
  expect(getPhotoResize(size)).toEqual(expected)
})

it.each([2048, 640])("keeps the size of a photo %d pixels wide", (width) => {
  expect(getPhotoResize({ width, height: 480 })).toBeNull()
})

it("reads the local date from an EXIF timestamp", () => {
  expect(parseExifDate("2019:07:04 23:59:59")).toBe("2019-07-04")
})

it.each([undefined, "", "0000:00:00 00:00:00", "    :  :     :  :  "])(
  "ignores the EXIF timestamp %j",
  (exifDateTime) => {
    expect(parseExifDate(exifDateTime)).toBeUndefined()
  },
)
