declare module 'subset-font' {
  type Options = { preserveNameIds?: number[]; keepFeatures?: string[] }

  const subsetFont: (font: Buffer, text: string, options?: Options) => Promise<Buffer>
  export default subsetFont
}
