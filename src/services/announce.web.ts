/** In a browser the page's live regions do this. */
export const announce: (text: string) => void = () => undefined
