export const canBeSoleWriter = (): boolean => true

/** A phone runs one copy of the app, so there is nobody to wait for. */
export const becomeSoleWriter: (onWait: () => void) => Promise<void> = () => Promise.resolve()
