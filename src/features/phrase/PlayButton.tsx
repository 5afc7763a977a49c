import SoundOn from 'lucide-static/icons/volume-2.svg'
import SoundOff from 'lucide-static/icons/volume-x.svg'
import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import Touchable from '../../components/controls/Touchable'
import Icon from '../../components/text/Icon'
import { color } from '../../constants/theme'
import { RADIUS, SIZE } from '../../constants/theme/spacings'
import { labels } from '../../constants/wording'
import { useIsMuted } from './useIsMuted'

const Disc = styled(Touchable)<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.pill}px;
  background-color: ${color('play')};
`

const PlayButton = ({ onPress, small }: { onPress: () => void; small?: boolean }): ReactElement => {
  const muted = useIsMuted()
  const size = small ? SIZE.leastTarget : SIZE.play
  return (
    <Disc rapid $size={size} aria-label={muted ? labels.sound.playMuted : labels.sound.play} onPress={onPress}>
      <Icon drawing={muted ? SoundOff : SoundOn} color='onAccent' size={size / 2} />
    </Disc>
  )
}

export default PlayButton
