import { screen } from "@testing-library/react-native"
import { type ComponentType, Profiler } from "react"

import { renderRatedVisit, toggleCheckbox } from "@test/actions/visits"

const recordRender = jest.fn()

// Jest lets a mock factory use only outer names that start with "mock".
function mockWithProfiler(modulePath: string, componentName: string) {
  const Component: ComponentType = jest.requireActual(modulePath)[componentName]
  return {
    [componentName]: (props: object) => (
      <Profiler id={componentName} onRender={() => recordRender(componentName)}>
        <Component {...props} />
      </Profiler>
    ),
  }
}

jest.mock("@/components/visit-editor/photos-field", () =>
  mockWithProfiler("@/components/visit-editor/photos-field", "PhotosField"),
)
jest.mock("@/components/visit-editor/feature-checklist", () =>
  mockWithProfiler("@/components/visit-editor/feature-checklist", "FeatureChecklist"),
)

it("renders neither the photos nor the checklist while notes are typed", async () => {
  const { user } = await renderRatedVisit()
  recordRender.mockClear()

  await user.type(screen.getByLabelText("Notes"), "Late sun")

  expect(recordRender).not.toHaveBeenCalled()
})

it("renders only the checklist when a feature is toggled", async () => {
  const { user } = await renderRatedVisit()
  recordRender.mockClear()

  await toggleCheckbox(user, "Art glass")

  expect(new Set(recordRender.mock.calls.flat())).toEqual(new Set(["FeatureChecklist"]))
})
