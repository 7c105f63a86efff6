import { onnx } from 'onnx-proto';

function reads(node: onnx.INodeProto): string[] {
  const inner = (node.attribute ?? []).flatMap(({ g }) => g?.node?.flatMap(reads) ?? []);
  return [...(node.input ?? []), ...inner];
}

function typed(name: string): onnx.IValueInfoProto {
  const { INT64, FLOAT } = onnx.TensorProto.DataType;
  return { name, type: { tensorType: { elemType: name === 'input_ids' ? INT64 : FLOAT } } };
}

/** The part of a model that computes `outputs` from `inputs`, which may be any tensors inside it. */
export function partOf(model: onnx.IModelProto, inputs: string[], outputs: string[]): Uint8Array {
  const nodes = model.graph?.node ?? [];
  const makers = new Map(nodes.flatMap((node) => (node.output ?? []).map((name) => [name, node] as const)));
  const needed = new Set(outputs);
  for (const name of needed) {
    const maker = makers.get(name);
    for (const source of maker ? reads(maker) : []) if (source && !inputs.includes(source)) needed.add(source);
  }
  const graph = {
    name: 'part',
    input: inputs.map(typed),
    output: outputs.map(typed),
    node: nodes.filter(({ output }) => output?.some((name) => needed.has(name))),
    initializer: model.graph?.initializer?.filter(({ name }) => name && needed.has(name)),
  };
  return onnx.ModelProto.encode({ irVersion: model.irVersion, opsetImport: model.opsetImport, graph }).finish();
}
