export const subscribeToKeys = (handler: (key: string) => boolean): (() => void) => {
  const listener = (event: KeyboardEvent): void => {
    const isShortcut = event.altKey || event.ctrlKey || event.metaKey
    if (!isShortcut && !event.repeat && handler(event.key.toLowerCase())) {
      event.preventDefault()
      event.stopPropagation()
    }
  }
  // Captured, so that Space does not also press whichever button was clicked last.
  window.addEventListener('keydown', listener, true)
  return () => window.removeEventListener('keydown', listener, true)
}
