// react-native-svg wraps each element in a class component, which is slow for a question's hundred paths.
export const Svg = 'svg';
export const Path = 'path';
