import "react-native-gesture-handler/jestSetup"
import { readFileSync } from "node:fs"
import { format } from "node:util"

import { setUpTests } from "react-native-reanimated"
import { Uniwind } from "uniwind"

import { deleteTemporaryDirectories } from "@test/temporary-directory"

declare global {
  function setTimeZone(timeZone: string): void
}

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)

setUpTests()

// Jest does not compile global.css. The light theme is the first block that defines each token.
const [lightThemeCss = ""] = readFileSync("global.css", "utf8").split("@variant dark")
const colorTokens = [...lightThemeCss.matchAll(/(--color-[a-z-]+): (#\w+)/g)]
Uniwind.updateCSSVariables(
  "light",
  Object.fromEntries(colorTokens.map(([, name, value]) => [name, value])),
)

let consoleMessages: string[] = []

beforeEach(() => {
  setTimeZone("America/Chicago")
  consoleMessages = []
  for (const method of ["log", "warn", "error"] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)))
  }
})

afterEach(() => {
  deleteTemporaryDirectories()
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n${consoleMessages.join("\n")}`)
  }
})
