// The runtime is installed only to make clips. Its types all come from this small package, which is always there.
declare module 'onnxruntime-node' {
  export * from 'onnxruntime-common';
}
