export const hasKeyboard = (): boolean => false

/** The handler returns whether it used the key. Only the browser reports keys. */
export const subscribeToKeys: (handler: (key: string) => boolean) => () => void = () => () => undefined
