type OpenedFile = { text: string } | 'cancelled' | 'tooLarge'

/** Safari reads the address only after the learner has agreed to the download. */
export const DOWNLOAD_LIFETIME_MS = 60_000

/** Starts a download. A page never learns what becomes of it, so this never resolves to false. */
export const saveFile = async (name: string, text: string): Promise<boolean> => {
  const url = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_LIFETIME_MS)
  const link = document.createElement('a')
  link.href = url
  link.download = name
  link.click()
  return true
}

let input: HTMLInputElement | undefined
let settle: ((file?: File) => void) | undefined

const createInput = (): HTMLInputElement => {
  const element = document.createElement('input')
  element.type = 'file'
  element.hidden = true
  element.addEventListener('change', () => settle?.(element.files?.[0]))
  element.addEventListener('cancel', () => settle?.())
  // Safari can lose the choice made for an input that is not in the page.
  document.body.append(element)
  return element
}

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    // Older browsers do not report a cancel, so a new request ends the one before it.
    settle?.()
    settle = resolve
    input ??= createInput()
    // Otherwise choosing the same file again is no change.
    input.value = ''
    input.click()
  })

/** Asks the learner for a file of any type. Call it within the tap itself, or Safari opens no chooser. */
export const openFile = async (maxBytes: number): Promise<OpenedFile> => {
  const file = await chooseFile()
  if (!file) {
    return 'cancelled'
  }
  return file.size > maxBytes ? 'tooLarge' : { text: await file.text() }
}
