/** The headers that the API reads besides Authorization. */
export const HEADERS = {
  idempotencyKey: 'idempotency-key',
  timeZone: 'x-time-zone',
  /** Milliseconds since the user last touched the app, so that background calls keep no session alive. */
  idle: 'x-idle-ms',
  /** A random id that the device keeps, by which sign-in tells it from a stranger's. */
  deviceId: 'x-device-id',
} as const;

/** The longest that the server holds a live call before it answers with the same cursor. */
export const LIVE_WAIT_MS = 25_000;
