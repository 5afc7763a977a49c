import SoundOn from 'lucide-static/icons/volume-2.svg'
import SoundOff from 'lucide-static/icons/volume-x.svg'
import { type ReactElement, useSyncExternalStore } from 'react'
import styled from 'styled-components/native'

import Touchable from '../../components/controls/Touchable'
import { Stack } from '../../components/page/layout'
import Icon from '../../components/text/Icon'
import { Caption } from '../../components/text/Latin'
import { color } from '../../constants/theme'
import { RADIUS, SIZE } from '../../constants/theme/spacings'
import { labels } from '../../constants/wording'
import { isMuted, subscribeToMute } from '../../services/mute'

const Disc = styled(Touchable)<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.pill}px;
  background-color: ${color('play')};
`

const PlayButton = ({ onPress, small }: { onPress: () => void; small?: boolean }): ReactElement => {
  const muted = useSyncExternalStore(subscribeToMute, isMuted)
  const size = small ? SIZE.target : SIZE.play
  return (
    <Stack $centered $gap='xxs'>
      <Disc $size={size} aria-label={muted ? labels.sound.playMuted : labels.sound.play} onPress={onPress}>
        <Icon drawing={muted ? SoundOff : SoundOn} color='onAccent' size={size / 2} />
      </Disc>
      {muted && !small && <Caption aria-hidden>{labels.sound.muted}</Caption>}
    </Stack>
  )
}

export default PlayButton
