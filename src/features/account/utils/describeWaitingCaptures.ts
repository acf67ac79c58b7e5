export const describeWaitingCaptures = (captureCount: number) =>
  captureCount === 1
    ? 'Your scan is kept on this phone and will be sent when you sign in again.'
    : `Your ${captureCount} scans are kept on this phone and will be sent when you sign in again.`
