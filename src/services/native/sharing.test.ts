import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import { sharing } from "@/services/native/sharing"

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

it("shares a file with the MIME type that Android needs", async () => {
  await sharing.shareFile("file:///cache/card.jpg", "image/jpeg")

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/card.jpg", { mimeType: "image/jpeg" })
})

it("shares text as a message", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })

  await sharing.shareText("Chicago to Pittsburgh")

  expect(shareSpy).toHaveBeenCalledWith({ message: "Chicago to Pittsburgh" })
})
