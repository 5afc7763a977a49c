import Ear from 'lucide-static/icons/ear.svg'
import Eye from 'lucide-static/icons/eye.svg'
import type { ReactElement } from 'react'

import CaptionedButton from '../../../components/controls/CaptionedButton'
import { labels } from '../../../constants/wording'
import { useAppDispatch, useAppSelector } from '../../../store/hooks'
import { switchSet } from '../../../store/settings'

/** Switches the front of every deck between its characters and its sound alone. */
const FrontSwitch = (): ReactElement => {
  const dispatch = useAppDispatch()
  const listenFirst = useAppSelector(state => state.settings.listenFirst)
  return (
    <CaptionedButton
      drawing={listenFirst ? Eye : Ear}
      label={listenFirst ? labels.deck.read : labels.deck.listen}
      onPress={() => dispatch(switchSet({ name: 'listenFirst', on: !listenFirst }))}
    />
  )
}

export default FrontSwitch
