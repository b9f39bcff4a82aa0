// esbuild ignores the suffix, which hides the package's own declaration of the module's exports.
declare module '*.wasm?binary' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
