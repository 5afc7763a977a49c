import { fireEvent, screen } from '@testing-library/react-native'

import { searchIndexOf } from '../routes/find/rules/searchIndex'
import { course, phraseWith } from '../testing/course'
import { renderApp, tap, tapButton, textOf, wait } from '../testing/renderApp'

const type = async (text: string) => {
  fireEvent.changeText(screen.getByPlaceholderText('Characters, pinyin or English'), text)
  await wait()
}
const found = () => screen.queryAllByTestId('found').map(textOf)

describe('Find', () => {
  it('indexes nothing until it is opened', async () => {
    const { store } = await renderApp()
    expect(searchIndexOf.cache.has(store.getState().course)).toBe(false)
    await tapButton('Find')
    expect(searchIndexOf.cache.has(store.getState().course)).toBe(true)
  })

  it('gives results as one types, and says when there is none', async () => {
    await renderApp()
    await tapButton('Find')
    await type('zaijian')
    expect(found()[0]).toBe('再见！zàijiàn!Goodbye!')
    await type('<b>.*(')
    expect(found().join()).not.toContain('<b>')
    await type('龘')
    expect([found(), screen.queryByText('No phrase matches.')]).toEqual([[], expect.anything()])
  })

  it("leads from a phrase to a word's phrases, under one reading, and back", async () => {
    const phrase = [...course.phrasesById.values()].find(({ pinyin }) => / huán /.test(pinyin)) ?? phraseWith('还')
    await renderApp()
    await tapButton('Find')
    await type(phrase.english)
    await tap(screen.getByText(phrase.english))
    await tap(screen.getAllByTestId('word').find(word => textOf(word).startsWith('还huán')))
    expect(found().length).toBeGreaterThan(0)
    expect(found().filter(text => !text.includes('huán'))).toEqual([])
    await tapButton('Back')
    await tapButton('Back')
    expect(found()[0]).toContain(phrase.english)
  })

  it('leads with one pattern, and offers the rest', async () => {
    await renderApp()
    await tapButton('Find')
    await type('把')
    expect(screen.getAllByTestId('pattern')).toHaveLength(1)
    await tapButton('Show all 12 patterns')
    expect(screen.getAllByTestId('pattern')).toHaveLength(12)
    await type('比')
    expect(screen.getAllByTestId('pattern')).toHaveLength(1)
  })

  it.each([
    ['如果', '如果'],
    ['雖然', '虽然'],
  ])('finds a pattern by %s, which opens its phrases', async (typed, shown) => {
    await renderApp()
    await tapButton('Find')
    await type(typed)
    await tap(screen.getAllByTestId('pattern')[0])
    expect(found().length).toBeGreaterThanOrEqual(3)
    expect(found().filter(text => !text.includes(shown))).toEqual([])
  })
})
