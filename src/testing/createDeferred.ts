/** A promise that the test resolves, to hold a reply while it checks the pending state. */
export const createDeferred = <Value = void>() => {
  let resolve: (value: Value) => void = () => {}
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise
  })
  return { promise, resolve }
}
