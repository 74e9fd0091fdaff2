import { render, screen } from "@testing-library/react-native"

import { FEATURES } from "@/catalog/features"
import { STYLES } from "@/catalog/styles"
import { Article } from "@/components/ui/article"

it("gives a heading its role", () => {
  render(<Article markdown="## The idea" />)

  expect(screen.getByRole("heading")).toHaveTextContent("The idea")
})

it("keeps emphasis inside its paragraph", () => {
  render(<Article markdown="In the *Journal* of 1901." />)

  expect(screen.getByText("In the Journal of 1901.")).toBeOnTheScreen()
})

it.each([...Object.values(STYLES), ...FEATURES])("leaves no markup in $title", ({ body }) => {
  render(<Article markdown={body} />)

  expect(screen.root).toHaveTextContent(/^[^#*_]+$/)
})
