import type { Tone } from '../../../src/models/pinyin'
import type { SpokenSyllable } from '../../../src/models/toneChange'

type Spelling = {
  phonemes: string
  /** How many of the phonemes are a voiceless initial, which carries no tone. */
  voiceless: number
}

const table = (pairs: string): Map<string, string> =>
  new Map(
    pairs
      .trim()
      .split(/\s+/)
      .map(pair => pair.split('=') as [string, string]),
  )

const INITIALS = table(`
  b=p p=pʰ m=m f=f d=t t=tʰ n=n l=l g=k k=kʰ h=x
  j=ʨ q=ʨʰ x=ɕ zh=ꭧ ch=ꭧʰ sh=ʂ r=ɻ z=ʦ c=ʦʰ s=s`)
const VOICED = new Set(['m', 'n', 'l', 'r'])

// The dot stands for the tone.
const FINALS = table(`
  a=a· ai=ai· an=a·n ang=a·ŋ ao=au· ou=ou· ong=ʊ·ŋ er=ɚ· e=ɤ· ei=ei· en=ə·n eng=ə·ŋ
  i=i· ia=ja· ian=jɛ·n iang=ja·ŋ iao=jau· ie=je· in=i·n ing=i·ŋ iong=jʊ·ŋ iu=jou·
  u=u· ua=wa· uai=wai· uan=wa·n uang=wa·ŋ ui=wei· un=wə·n ueng=wə·ŋ uo=wo· o=wo·
  ü=y· üe=ɥe· üan=ɥɛ·n ün=y·n`)
const BUZZED_I = 'ɨ·'
const INTERJECTIONS = table('o=ɔ· yo=jɔ· lo=lɔ·')

// y and w are no sounds: they only spell a final that has no initial.
const BARE_FINALS = table(`
  yi=i ya=ia yan=ian yang=iang yao=iao ye=ie yin=in ying=ing yong=iong you=iu
  wu=u wa=ua wai=uai wan=uan wang=uang wei=ui wen=un weng=ueng wo=uo
  yu=ü yue=üe yuan=üan yun=ün`)

const ARROWS: Record<Tone, string> = { 1: '→', 2: '↗', 3: '↓', 4: '↘', 5: '' }

const finalOf = (initial: string, written: string): string | undefined => {
  if (initial === '') {
    return /^[aeo]/.test(written) ? FINALS.get(written) : FINALS.get(BARE_FINALS.get(written) ?? '')
  }
  if (written === 'i' && /^[zcsr]/.test(initial)) {
    return BUZZED_I
  }
  return FINALS.get(/[jqx]/.test(initial) ? written.replace(/^u/, 'ü') : written)
}

export const spell = ({ text, sound, spokenTone, erhua }: SpokenSyllable): Spelling => {
  const initial = /^(?:[zcs]h|[bpmfdtnlgkhjqxrzcs])?/.exec(sound)?.[0] ?? ''
  const onset = INITIALS.get(initial) ?? ''
  const final = finalOf(initial, sound.slice(initial.length))
  const plain = INTERJECTIONS.get(sound) ?? (final && onset + final)
  if (!plain) {
    throw new Error(`the voice cannot spell the syllable "${text}"`)
  }
  const phonemes = erhua ? plain.replace(/[nŋ]?$/, 'ɻ') : plain
  return { phonemes: phonemes.replace('·', ARROWS[spokenTone]), voiceless: VOICED.has(initial) ? 0 : onset.length }
}
