import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { G, Rect, Text } from 'react-native-svg'
import { useTheme } from 'styled-components/native'

import type { ColorRole } from '../../constants/theme/colors'
import { TYPEFACES, TEXT_SIZES } from '../../constants/theme/fonts'
import { SPACE } from '../../constants/theme/spacings'
import { Panel } from '../page/layout'
import { Caption, Strong } from '../text/Latin'

const HEIGHT = 132
const BASELINE = HEIGHT - SPACE.lg
const TALLEST = BASELINE - SPACE.lg
const BAR_SHARE = 0.6

export type ChartBar = { label: string; spokenLabel: string; value: number; color?: ColorRole }

type BarChartProps = { title: string; bars: ChartBar[]; note?: string; top?: number; slots?: number }

/** A screen reader hears the chart as one sentence. */
const BarChart = ({ title, bars, note, top, slots }: BarChartProps): ReactElement => {
  const { colors } = useTheme()
  const highest = top ?? Math.max(1, ...bars.map(bar => bar.value))
  const across = (slot: number): string => `${(slot * 100) / (slots ?? bars.length)}%`
  const sentence = `${title}. ${bars.map(bar => `${bar.spokenLabel}: ${bar.value}`).join(', ')}.`
  const caption = (text: string | number, slot: number, y: number, role: ColorRole): ReactElement => (
    <Text
      x={across(slot + 1 / 2)}
      y={y}
      fill={colors[role]}
      textAnchor='middle'
      fontFamily={TYPEFACES.bold}
      fontSize={TEXT_SIZES.fine}
    >
      {text}
    </Text>
  )

  return (
    <Panel>
      <Strong role='heading'>{title}</Strong>
      <View accessible role='img' aria-label={sentence}>
        <Svg aria-hidden width='100%' height={HEIGHT}>
          {bars.map(({ label, value, color = 'highlight' }, slot) => {
            const height = Math.max(2, (value / highest) * TALLEST)
            return (
              <G key={across(slot)}>
                <Rect
                  x={across(slot + (1 - BAR_SHARE) / 2)}
                  y={BASELINE - height}
                  width={across(BAR_SHARE)}
                  height={height}
                  rx={3}
                  fill={colors[value === 0 ? 'track' : color]}
                />
                {caption(value, slot, BASELINE - height - SPACE.xs, 'text')}
                {caption(label, slot, HEIGHT - SPACE.xxs, 'textMuted')}
              </G>
            )
          })}
        </Svg>
      </View>
      {note !== undefined && <Caption>{note}</Caption>}
    </Panel>
  )
}

export default BarChart
