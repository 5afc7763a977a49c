/* eslint import-x/no-unresolved: off -- the root install lacks these packages; `tsc -p tools/audio` checks them */
import { onnx } from 'onnx-proto'

export type Cut = { inputs: string[]; outputs: string[] }

// The body of a loop or branch may read the outer graph's values without declaring them.
const namesReadBy = (node: onnx.INodeProto): string[] => [
  ...(node.input ?? []),
  ...(node.attribute ?? []).flatMap(({ g: body }) => (body?.node ?? []).flatMap(namesReadBy)),
]

/** The part of a model that computes `outputs` from `inputs`, found by walking back from the outputs. */
export const cutModel = (model: onnx.ModelProto, { inputs, outputs }: Cut): Uint8Array => {
  const { node: nodes, initializer, input: declared } = new onnx.GraphProto(model.graph ?? {})
  const makers = new Map(nodes.flatMap(node => (node.output ?? []).map(name => [name, node] as const)))
  const kept = new Set<onnx.INodeProto>()
  // Iterating over a set also visits what is added on the way.
  const needed = new Set(outputs)
  for (const name of needed) {
    const maker = name === '' || inputs.includes(name) ? undefined : makers.get(name)
    if (maker) {
      kept.add(maker)
      namesReadBy(maker).forEach(read => needed.add(read))
    }
  }
  const describe = (name: string): onnx.IValueInfoProto =>
    declared.find(value => value.name === name) ?? {
      name,
      type: { tensorType: { elemType: onnx.TensorProto.DataType.FLOAT } },
    }
  const graph = {
    name: outputs.join(),
    node: nodes.filter(node => kept.has(node)),
    initializer: initializer.filter(({ name }) => needed.has(name ?? '')),
    input: inputs.map(describe),
    output: outputs.map(describe),
  }
  return onnx.ModelProto.encode({ irVersion: model.irVersion, opsetImport: model.opsetImport, graph }).finish()
}
