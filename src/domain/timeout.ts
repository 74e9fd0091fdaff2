export class TimeoutError extends Error {
  override name = "TimeoutError"
}

/** Rejects with a TimeoutError if `promise` has not settled after `timeoutMs`. */
export async function awaitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(`timeoutMs=${timeoutMs} elapsed`)), timeoutMs)
  })
  try {
    return await Promise.race([promise, timeout])
  } finally {
    clearTimeout(timer)
  }
}
