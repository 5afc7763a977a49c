import type { ReactElement } from 'react'

import type { CourseScreenProps } from '../../@types/routes'
import Page from '../../components/page/Page'
import { useAppSelector } from '../../store/hooks'
import { selectCourse } from '../../store/selectors'
import HomeActions from './components/HomeActions'
import HomeHeader from './components/HomeHeader'
import LevelCard from './components/LevelCard'

const HomeScreen = ({ navigation }: CourseScreenProps<'Home'>): ReactElement => {
  const { levels } = useAppSelector(selectCourse)
  return (
    <Page header={<HomeHeader />} footer={<HomeActions />}>
      {levels.map(level => (
        <LevelCard
          key={level.level}
          level={level}
          onPress={() => navigation.navigate('Level', { level: level.level })}
        />
      ))}
    </Page>
  )
}

export default HomeScreen
