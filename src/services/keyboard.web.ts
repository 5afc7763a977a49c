export const hasKeyboard = (): boolean => matchMedia('(hover: hover)').matches

// Space and Enter belong to a button that was reached with Tab, but not to one that was merely clicked last.
let isTabbing = false
window.addEventListener(
  'pointerdown',
  () => {
    isTabbing = false
  },
  true,
)
window.addEventListener(
  'keydown',
  ({ key }) => {
    isTabbing ||= key === 'Tab'
  },
  true,
)

/** On a layout without Latin letters, a letter key goes by its place. */
const nameOf = ({ key, code }: KeyboardEvent): string =>
  (code.startsWith('Key') && !/^[ -~]$/.test(key) ? code.slice('Key'.length) : key).toLowerCase()

const isForThePage = ({ key, altKey, ctrlKey, metaKey, repeat }: KeyboardEvent): boolean =>
  !(altKey || ctrlKey || metaKey || repeat) &&
  !document.querySelector('[aria-modal=true]') &&
  !(isTabbing && [' ', 'Enter'].includes(key) && document.activeElement?.matches('button'))

export const subscribeToKeys = (handler: (key: string) => boolean): (() => void) => {
  const listener = (event: KeyboardEvent): void => {
    if (isForThePage(event) && handler(nameOf(event))) {
      event.preventDefault()
      event.stopImmediatePropagation()
    }
  }
  window.addEventListener('keydown', listener, true)
  return () => window.removeEventListener('keydown', listener, true)
}
