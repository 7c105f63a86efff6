// Long convolutions take most of the model's time. Done on blocks through a Fourier transform, they give the same
// numbers with about a quarter of the multiplications.
import { onnx } from 'onnx-proto';

const BLOCK = 24;
const SHORTEST_KERNEL = 3;
const { INT64, FLOAT } = onnx.TensorProto.DataType;

/** The shares of a cosine and a sine. */
type Sinusoid = readonly [number, number];
type Product = Record<'signal' | 'kernel' | 'result', Sinusoid>;

const REAL_BIN: Product[] = [{ signal: [1, 0], kernel: [1, 0], result: [1, 0] }];
/** Gauss's three real products for a complex one, doubled for the bin's mirror image. */
const COMPLEX_BIN: Product[] = [
  { signal: [1, -1], kernel: [1, 0], result: [2, -2] },
  { signal: [1, 0], kernel: [-1, 1], result: [0, -2] },
  { signal: [0, 1], kernel: [1, 1], result: [2, 0] },
];

function upTo(length: number): number[] {
  return Array.from({ length }, (_, at) => at);
}

/** One row for each product. A block's convolution is `result`ᵀ × ((`signal` × block) ∘ (`kernel` × weights)). */
export function transformOf(part: keyof Product, width: number): number[][] {
  return upTo(BLOCK / 2 + 1).flatMap((bin) =>
    (bin % (BLOCK / 2) === 0 ? REAL_BIN : COMPLEX_BIN).map(({ [part]: [cos, sin] }) =>
      upTo(width).map((at) => {
        const angle = (2 * Math.PI * bin * at) / BLOCK;
        return (cos * Math.cos(angle) + sin * Math.sin(angle)) / (part === 'result' ? BLOCK : 1);
      }),
    ),
  );
}

/** The nodes that replace one convolution of as many channels out as in. Their constants are added to `constants`. */
function inBlocks(
  conv: onnx.INodeProto,
  channels: number,
  taps: number,
  constants: onnx.ITensorProto[],
): onnx.INodeProto[] {
  const nodes: onnx.INodeProto[] = [];
  function apply(opType: string, input: string[], attribute: onnx.IAttributeProto[] = []): string {
    const name = `${conv.name}/${nodes.length}`;
    nodes.push({ name, opType, input, attribute, output: [name] });
    return name;
  }
  function constant(tensor: onnx.ITensorProto): string {
    const name = `${conv.name}/constant${constants.length}`;
    constants.push({ ...tensor, name });
    return name;
  }
  const whole = (int64Data: number[], dims = [int64Data.length]): string =>
    constant({ dataType: INT64, int64Data, dims });
  const matrix = (rows: number[][]): string =>
    constant({ dataType: FLOAT, floatData: rows.flat(), dims: [rows.length, rows[0].length] });
  const reshape = (input: string, ...dims: number[]): string => apply('Reshape', [input, whole(dims)]);
  const transpose = (input: string, ...ints: number[]): string =>
    apply('Transpose', [input], [{ name: 'perm', type: onnx.AttributeProto.AttributeType.INTS, ints }]);

  const [input, weights, bias] = conv.input ?? [];
  const dilation = Number(conv.attribute?.find(({ name }) => name === 'dilations')?.ints?.[0]);
  const step = BLOCK - taps + 1;
  const signalRows = transformOf('signal', BLOCK);
  const products = signalRows.length;

  const length = apply('Gather', [apply('Shape', [input]), whole([2], [])]);
  const padded = apply('Pad', [
    transpose(input, 0, 2, 1),
    whole([0, (taps >> 1) * dilation, 0, 0, BLOCK * dilation, 0]),
  ]);
  const starts = reshape(apply('Range', [whole([0], []), length, whole([step * dilation], [])]), -1, 1);
  const places = apply('Add', [starts, whole(upTo(BLOCK * dilation), [BLOCK, 1, dilation])]);
  const blocks = reshape(apply('Gather', [reshape(padded, -1, channels), places]), BLOCK, -1);
  const signal = apply('MatMul', [matrix(signalRows), blocks]);
  const kernel = apply('MatMul', [matrix(transformOf('kernel', taps)), reshape(transpose(weights, 2, 1, 0), taps, -1)]);
  const mixed = apply('MatMul', [
    reshape(signal, products, -1, channels),
    reshape(kernel, products, channels, channels),
  ]);
  const result = apply('MatMul', [transpose(matrix(transformOf('result', step)), 1, 0), reshape(mixed, products, -1)]);
  const inOrder = reshape(transpose(reshape(result, step, -1, dilation * channels), 1, 0, 2), 1, -1, channels);
  const cut = apply('Slice', [inOrder, whole([0]), reshape(length, 1), whole([1])]);
  const output = transpose(apply('Add', [cut, bias]), 0, 2, 1);
  return [...nodes, { name: conv.name, opType: 'Identity', input: [output], output: conv.output }];
}

export function withFastConvolutions(model: onnx.IModelProto): onnx.IModelProto {
  const initializer = [...(model.graph?.initializer ?? [])];
  const shapes = new Map(initializer.map(({ name, dims }) => [name, dims?.map(Number)]));
  const node = model.graph?.node?.flatMap((each) => {
    const [outputs, inputs, taps] = shapes.get(each.input?.[1]) ?? [];
    const isLong =
      each.opType === 'Conv' && each.name?.includes('/generator/') && outputs === inputs && taps >= SHORTEST_KERNEL;
    return isLong ? inBlocks(each, inputs, taps, initializer) : each;
  });
  return { ...model, graph: { ...model.graph, node, initializer } };
}
