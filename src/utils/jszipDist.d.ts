// The build that patches/ changes. The package's default is the same code, minified to one line.
declare module 'jszip/dist/jszip.js' {
  export { default } from 'jszip';
}
