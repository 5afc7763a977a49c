export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

/** `former` is where an earlier version kept its rows, if that was elsewhere. */
export type DeviceStorage = KeyValueStorage & { former?: KeyValueStorage }
