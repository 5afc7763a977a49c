import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Hanzi } from '../../../components/text/Hanzi'
import { SIZE, SPACE } from '../../../constants/theme/spacings'
import { formatLabel, labels } from '../../../constants/wording'
import { useIsShortScreen } from '../../../features/exercise/useIsShortScreen'
import { useIsSideways } from '../../../hooks/useIsSideways'
import Square from './Square'

const Bank = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${SPACE.xxs}px;
`

const Tile = styled(Square)<{ $inOneRow: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $inOneRow }) => ($inOneRow ? '14%' : '30%')};
  min-height: ${SIZE.bar}px;
`

type TileBankProps = { tiles: string[]; placed: (number | undefined)[]; onPlace: (tile: number) => void }

// A placed tile leaves its gap, so that the others stay where the learner saw them.
const TileBank = ({ tiles, placed, onPlace }: TileBankProps): ReactElement => {
  const [isShort, isSideways] = [useIsShortScreen(), useIsSideways()]
  return (
    <Bank>
      {[...tiles.entries()].map(([tile, character]) => {
        const isPlaced = placed.includes(tile)
        return (
          <Tile
            key={tile}
            testID='tile'
            $inOneRow={isShort && !isSideways}
            $fill={isPlaced ? 'track' : 'card'}
            $line={isPlaced ? 'track' : 'learning'}
            aria-label={isPlaced ? formatLabel(labels.fillIn.placedTile, { character }) : undefined}
            disabled={isPlaced}
            onPress={() => onPlace(tile)}
          >
            {!isPlaced && <Hanzi $size='word'>{character}</Hanzi>}
          </Tile>
        )
      })}
    </Bank>
  )
}

export default TileBank
