import Cross from 'lucide-static/icons/x.svg'
import type { ReactElement } from 'react'

import { labels } from '../../constants/wording'
import IconButton from './IconButton'

const CloseButton = ({ onPress }: { onPress: () => void }): ReactElement => (
  <IconButton drawing={Cross} label={labels.common.close} color='primary' onPress={onPress} />
)

export default CloseButton
