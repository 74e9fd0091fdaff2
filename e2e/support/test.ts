import { test as baseTest, expect } from "@playwright/test"

/** Every browser test also fails on a request beyond the dev server, or on a page error. */
export const test = baseTest.extend<{ guards: void }>({
  guards: [
    async ({ context, page, baseURL }, runTest) => {
      const requestedUrls: string[] = []
      const errorMessages: string[] = []
      context.on("request", (request) => requestedUrls.push(request.url()))
      page.on("websocket", (socket) => requestedUrls.push(socket.url()))
      page.on("pageerror", (error) => errorMessages.push(error.message))
      page.on(
        "console",
        (message) => message.type() === "error" && errorMessages.push(message.text()),
      )

      await runTest()

      // blob: and data: URLs have an empty host.
      const localHosts = ["", new URL(String(baseURL)).host]
      const externalUrls = requestedUrls.filter((url) => !localHosts.includes(new URL(url).host))
      expect(externalUrls, "requests beyond the dev server").toEqual([])
      expect(errorMessages, "page errors").toEqual([])
    },
    { auto: true },
  ],
})

export { expect }
