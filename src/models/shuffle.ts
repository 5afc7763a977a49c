/** The rules' only source of randomness: lodash's shuffle in the app, a seeded one in tests. */
export type Shuffle = <Item>(items: readonly Item[]) => Item[]
