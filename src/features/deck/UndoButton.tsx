import Undo from 'lucide-static/icons/undo-2.svg'
import type { ReactElement } from 'react'

import IconButton from '../../components/controls/IconButton'
import { labels } from '../../constants/wording'
import { useKeys } from '../../hooks/useKeys'
import type { ActOnStudy } from './useStudy'

const UndoButton = ({ act, disabled }: { act: ActOnStudy; disabled?: boolean }): ReactElement => {
  const undo = (): void => {
    act({ type: 'undo' })
  }
  useKeys({ z: undo })
  return <IconButton rapid drawing={Undo} label={labels.deck.undo} color='primary' disabled={disabled} onPress={undo} />
}

export default UndoButton
