const { TestEnvironment } = require('jest-environment-node');

/** Exposes pdf.js as the global `pdfjs`. Jest's module loader cannot evaluate its `import.meta`. */
module.exports = class PdfJsEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  }
};
