import Chevron from 'lucide-static/icons/chevron-right.svg'
import type { ReactElement, ReactNode } from 'react'

import type { ColorRole } from '../../constants/theme/colors'
import { Stretch } from '../page/layout'
import Icon, { type Drawing } from '../text/Icon'
import ListRow from './ListRow'

type LinkRowProps = { drawing?: Drawing; color?: ColorRole; testID?: string; onPress: () => void; children: ReactNode }

/** A row that leads on, with an icon at its end. */
const LinkRow = ({ drawing = Chevron, color = 'textMuted', testID, onPress, children }: LinkRowProps): ReactElement => (
  <ListRow testID={testID} onPress={onPress}>
    <Stretch $gap='none'>{children}</Stretch>
    <Icon drawing={drawing} color={color} />
  </ListRow>
)

export default LinkRow
