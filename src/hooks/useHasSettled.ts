import { useEffect, useState } from 'react'

/** Whether a value has stayed the same for so long. */
export const useHasSettled = (value: unknown, milliseconds: number): boolean => {
  const [settled, setSettled] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), milliseconds)
    return () => clearTimeout(timer)
  }, [milliseconds, value])
  return settled === value
}
