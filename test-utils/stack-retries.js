// The emulators and the browser can stall on a busy CI machine. The first failure is still printed.
if (process.env.CI) {
  jest.retryTimes(2, { logErrorsBeforeRetry: true });
}
