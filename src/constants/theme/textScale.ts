/** A phone applies the learner's text size itself. */
export const TEXT_SCALE = 1
