/** A page cannot read the device's volume, and unknown counts as not muted. */
export const isMuted = (): boolean => false

export const subscribeToMute =
  (_listener: () => void): (() => void) =>
  () =>
    undefined
