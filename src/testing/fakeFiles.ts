// The phone's files and the learner at its picker, behind fakePicker and fakeFileAccess. Tests use `files`.

export type Step = 'picker' | 'write' | 'copy' | 'read' | 'unlink'
/** `size` is what the picker reports, and is the true size unless given. */
type Offer = { text: string | Uint8Array; size?: number | null }
type SavedFile = { name: string; text: string }

const freshState = () => ({
  /** By path, or by `content://` address for the learner's own files on Android. */
  contents: new Map<string, Buffer>(),
  saved: [] as SavedFile[],
  offer: null as { bytes: Buffer; size: number | null } | null,
  cancelsNext: false,
  failing: new Set<Step>(),
  hold: null as Promise<void> | null,
  openPickers: new Set<string>(),
  bytesRead: 0,
})

export const device = freshState()

/** True once for each step that a test has set to fail. */
export const failsNow = (step: Step): boolean => device.failing.delete(step)

export const nativeError = (code: string, message: string): Error => Object.assign(new Error(message), { code })

/** Both platforms take a plain path as it is, and decode a file URI, which ends at a `?` or `#`. */
export const toPath = (location: string): string =>
  location.startsWith('file://') ? decodeURIComponent(new URL(location).pathname) : location

export const files = {
  /** What the learner has saved, in order. */
  get saved(): SavedFile[] {
    return [...device.saved]
  },
  /** The files left in the app's own folders. */
  get temporary(): string[] {
    return [...device.contents.keys()].filter(path => !path.startsWith('content://'))
  },
  /** How much has been read from picked files. */
  get bytesRead(): number {
    return device.bytesRead
  },
  /** The file that the learner picks from now on. With none, they cancel. */
  offer: (file: string | Offer): void => {
    const { text, size }: Offer = typeof file === 'string' ? { text: file } : file
    const bytes = Buffer.from(text)
    device.offer = { bytes, size: size === undefined ? bytes.length : size }
  },
  cancelNext: (): void => {
    device.cancelsNext = true
  },
  /** Fails one step once. The picker is a step of both saving and opening; only Android has `copy`. */
  failNext: (step: Step = 'picker'): void => {
    device.failing.add(step)
  },
  /** Keeps the next picker open until the returned function is called. */
  holdNext: (): (() => void) => {
    let release: () => void
    device.hold = new Promise(resolve => {
      release = resolve
    })
    return () => release()
  },
  reset: (): void => {
    Object.assign(device, freshState())
  },
}
