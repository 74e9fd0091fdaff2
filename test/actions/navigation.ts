import { screen, type userEvent } from "@testing-library/react-native"
import { Platform } from "react-native"

export type User = ReturnType<typeof userEvent.setup>

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole("button", { name }))
}

export async function openTab(user: User, tabName: string) {
  const role = Platform.OS === "ios" ? "button" : "tab"
  await user.press(screen.getByRole(role, { name: new RegExp(`^${tabName}(, tab|$)`) }))
}

export async function goBack(user: User) {
  await pressButton(user, "Back")
}
