import type { ReactElement } from 'react'

import type { CourseScreenProps } from '../../@types/routes'
import Page from '../../components/page/Page'
import { SectionTitle } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import type { UnitRef } from '../../models/course'
import { useAppSelector } from '../../store/hooks'
import { selectCourse } from '../../store/selectors'
import { selectOwnLevel } from '../../store/today'
import HomeActions from './components/HomeActions'
import HomeHeader from './components/HomeHeader'
import LevelCard from './components/LevelCard'
import TodayPanel from './components/TodayPanel'
import UpdateOffer from './components/UpdateOffer'

const HomeScreen = ({ navigation, route }: CourseScreenProps<'Home'>): ReactElement => {
  const { levels } = useAppSelector(selectCourse)
  const ownLevel = useAppSelector(selectOwnLevel)
  // With its level beneath it, so that Back leads there.
  const openUnit = ({ level, unit }: UnitRef): void =>
    navigation.reset({
      index: 2,
      routes: [route, { name: 'Level', params: { level } }, { name: 'Unit', params: { level, unit } }],
    })

  return (
    <Page header={<HomeHeader onFind={() => navigation.navigate('Find')} />}>
      <TodayPanel />
      <UpdateOffer />
      <HomeActions onContinue={openUnit} />
      <SectionTitle>{labels.home.levels}</SectionTitle>
      {levels.map(level => (
        <LevelCard
          key={level.level}
          level={level}
          isOwn={level.level === ownLevel}
          onPress={() => navigation.navigate('Level', { level: level.level })}
        />
      ))}
    </Page>
  )
}

export default HomeScreen
