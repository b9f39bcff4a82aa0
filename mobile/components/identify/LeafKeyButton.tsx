export { TreeKeyButton as LeafKeyButton } from './TreeKeyButton';
