import type { ReactNode } from 'react'

// A style, not joiner characters, which would end up in text that is copied or searched.
const Unbroken = ({ text }: { text: string }): ReactNode => <span style={{ whiteSpace: 'nowrap' }}>{text}</span>

export default Unbroken
