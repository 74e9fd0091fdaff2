import { type FullConfig, request } from "@playwright/test"

const BUILD_TIMEOUT_MS = 600_000

/** Waits for Metro's first build, so that no test has to. */
export default async function buildPreview(config: FullConfig) {
  const client = await request.newContext({
    baseURL: config.webServer?.url,
    timeout: BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  })
  const html = await (await client.get("/")).text()
  const bundlePath = /<script defer src="([^"]+)"/.exec(html)?.[1]
  await client.get(String(bundlePath))
  await client.dispose()
}
