// The package's main entry also loads 700 KB of property grammars. @types/css-tree lacks this one.
declare module 'css-tree/parser' {
  export { parse as default } from 'css-tree';
}
