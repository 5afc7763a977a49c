export const hasKeyboard = (): boolean => matchMedia('(hover: hover)').matches

const PRESSING_KEYS = [' ', 'Enter']

const pressesButton = (key: string): boolean =>
  PRESSING_KEYS.includes(key) && !!document.activeElement?.matches('button')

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
  event => {
    isTabbing ||= event.key === 'Tab'
    // A held key presses once. It would otherwise flip and grade card after card.
    if (event.repeat && pressesButton(event.key)) {
      event.preventDefault()
      event.stopImmediatePropagation()
    }
  },
  true,
)

/** On a layout without Latin letters, a letter key goes by its place. */
const nameOf = ({ key, code }: KeyboardEvent): string =>
  (code.startsWith('Key') && !/^[ -~]$/.test(key) ? code.slice('Key'.length) : key).toLowerCase()

const isForThePage = ({ key, altKey, ctrlKey, metaKey, repeat }: KeyboardEvent): boolean =>
  !(altKey || ctrlKey || metaKey || repeat) &&
  !document.querySelector('[aria-modal=true]') &&
  !(isTabbing && pressesButton(key))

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
