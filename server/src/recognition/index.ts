export { createOnnxRecognizer } from './onnxRecognizer.ts';
export * from './recognizer.ts';
