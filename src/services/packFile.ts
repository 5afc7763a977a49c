import packJson from '../../assets/content/pack.json'

export const pack: unknown = packJson
