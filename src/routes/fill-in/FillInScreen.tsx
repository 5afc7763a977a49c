import { type ReactElement, useState } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import WithUnit from '../../features/course/WithUnit'
import RunningRound from './components/RunningRound'

const FillInScreen = ({ route }: RootScreenProps<'FillIn'>): ReactElement => {
  const [roundNumber, setRoundNumber] = useState(1)
  return (
    <WithUnit place={route.params}>
      {unit => <RunningRound key={roundNumber} unit={unit} onPlayAgain={() => setRoundNumber(roundNumber + 1)} />}
    </WithUnit>
  )
}

export default FillInScreen
