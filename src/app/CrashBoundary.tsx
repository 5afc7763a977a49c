import { Component, type ReactNode } from 'react'

import Button from '../components/controls/Button'
import Notice from '../components/page/Notice'
import { labels } from '../constants/wording'

type CrashBoundaryProps = { children: (hasRecovered: boolean) => ReactNode }

type CrashBoundaryState = { phase: 'running' | 'crashed' | 'recovered' }

/** A class, as React has no hook for catching a render error. */
class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  constructor(props: CrashBoundaryProps) {
    super(props)
    this.state = { phase: 'running' }
  }

  static getDerivedStateFromError(): CrashBoundaryState {
    return { phase: 'crashed' }
  }

  override render(): ReactNode {
    const { phase } = this.state
    const { children } = this.props
    if (phase !== 'crashed') {
      return children(phase === 'recovered')
    }
    return (
      <Notice message={labels.notices.crash}>
        <Button label={labels.notices.goHome} onPress={() => this.setState({ phase: 'recovered' })} />
      </Notice>
    )
  }
}

export default CrashBoundary
