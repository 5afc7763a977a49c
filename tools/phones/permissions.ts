import { attributesOf, readXml } from './xml'

const TAGS = ['uses-permission', 'uses-permission-sdk-23']

/** The permissions left once Android manifests are merged. `tools:node="remove"` takes one out of them all. */
export const permissionsOf = (manifests: string[]): string[] => {
  const entries = manifests.map(readXml).flatMap(manifest => TAGS.flatMap(tag => attributesOf(manifest, tag)))
  const removed = entries.filter(entry => entry['tools:node'] === 'remove').map(entry => entry['android:name'])
  const declared = new Set(entries.flatMap(entry => entry['android:name'] ?? []))
  return [...declared].filter(name => !removed.includes(name))
}
