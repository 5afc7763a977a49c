import { useDeferredValue } from 'react'

const SCREENFUL = 7

/** A short list whose first rows are painted at once, and the rest straight after. */
export const useScreenfulFirst = <Row>(rows: Row[] = []): Row[] => rows.slice(0, useDeferredValue(Infinity, SCREENFUL))
