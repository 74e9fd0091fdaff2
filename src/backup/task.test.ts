import { CanceledError, createTask } from "@/backup/task"

beforeEach(() => jest.useFakeTimers())

it.each([
  [79, false],
  [80, true],
])("after %i ms of work, shouldYield is %s", (elapsedMs, expected) => {
  const task = createTask(new AbortController().signal)

  jest.advanceTimersByTime(elapsedMs)

  expect(task.shouldYield()).toBe(expected)
})

it("starts a new time slice after yielding", async () => {
  const task = createTask(new AbortController().signal)
  jest.advanceTimersByTime(80)

  await Promise.all([task.yieldControl(0.5), jest.advanceTimersByTimeAsync(0)])

  expect(task.shouldYield()).toBe(false)
})

it("rejects when it is aborted while it yields", async () => {
  const controller = new AbortController()
  const yielding = createTask(controller.signal).yieldControl(0.5)

  controller.abort()
  jest.advanceTimersByTime(0)

  await expect(yielding).rejects.toThrow(CanceledError)
})
