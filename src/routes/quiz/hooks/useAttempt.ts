import { unpackAttempt } from '../../../models/packedAttempt'
import type { QuizAttempt } from '../../../models/quiz'
import { useAppSelector } from '../../../store/hooks'
import { selectAttempt } from '../../../store/selectors'

export const useAttempt = (id: string): QuizAttempt | undefined => {
  const packed = useAppSelector(state => selectAttempt(state, id))
  return packed && unpackAttempt(packed)
}
