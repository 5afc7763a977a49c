import type { ReactNode } from 'react'

const WORD_JOINER = '\u2060'

/** Keeps a Chinese word on one line. Goes inside a text. */
const Unbroken = ({ text }: { text: string }): ReactNode => [...text].join(WORD_JOINER)

export default Unbroken
