/** The phone under the app: what its native modules hold, for a test to set and to inspect. */
const fresh = () => ({
  apiUrl: undefined as string | undefined,
  online: true,
  /** False on a campus that blocks the address by which Android judges a network. */
  passesGoogleCheck: true,
  /** Whether the keystore throws on reading or writing this name. */
  keystoreFailsOn: (_name: string) => false,
  keychain: new Map<string, string>(),
  /** MMKV's files by id, each with the settings that it was created with. */
  stores: new Map<string, { encryptionKey?: string; encryptionType?: string; values: Map<string, string> }>(),
  /** How many characters of values a store can hold. */
  room: Infinity,
  /** The folders that an iPhone's backup leaves out. */
  notBackedUp: new Set<string>(),
  hasLock: true,
  unlockSucceeds: true,
  allowsNotifications: true,
  scheduled: [] as { content: { title: string; body: string; data: object }; trigger: { date: Date } }[],
  lastNotificationTap: null as object | null,
  blursInSwitcher: false,
  blocksCapture: false,
  /** Stands between the server and the app: it may change a reply's body, or throw to lose the reply. */
  alterReply: (_path: string, body: unknown) => body,
  /** Every call that the app has tried, as `GET /loans`. */
  calls: [] as string[],
  listeners: { network: new Set<Listener>(), appState: new Set<Listener>(), tap: new Set<Listener>() },
});

export type Listener = (event: unknown) => void;

export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());
