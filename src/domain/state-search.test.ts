import { searchStates } from "@/domain/state-search"

it("lists the 50 states and DC for an empty query", () => {
  expect(searchStates("")).toHaveLength(51)
})

it.each([
  ["virg", ["VA", "WV"]],
  ["n dak", ["ND"]],
  ["D.C.", ["DC"]],
  ["ar", ["AR", "AZ"]],
  ["ontario", []],
])("for %j, finds %j", (query, expectedCodes) => {
  expect(searchStates(query)).toEqual(expectedCodes)
})
