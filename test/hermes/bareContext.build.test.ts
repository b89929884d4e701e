// Lint checks Deckle's own code for what Hermes lacks. This test checks the dependencies too.

import { build, type Plugin } from 'esbuild';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import * as nodeWorkload from './workload';

// A new context has only the language's built-ins. This removes those that Hermes lacks, and adds
// what Hermes, React Native and Expo provide.
const HERMES_SETUP = `({ encodeUtf8, decodeUtf8 }) => {
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics']) delete globalThis[name];
  for (const name of ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames']) {
    delete Intl[name];
  }
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  for (const name of ['toBase64', 'toHex']) delete Uint8Array.prototype[name];
  for (const name of ['fromBase64', 'fromHex']) delete Uint8Array[name];

  globalThis.global = globalThis.window = globalThis.self = globalThis;
  globalThis.setImmediate = (callback, ...args) => queueMicrotask(() => callback(...args));
  globalThis.TextEncoder = class {
    encode(text) {
      return new Uint8Array(encodeUtf8(text));
    }
  };
  globalThis.TextDecoder = class {
    constructor(label = 'utf-8') {
      if (!/^utf-?8$/i.test(label)) throw new RangeError('Unknown encoding: ' + label);
    }
    decode(bytes) {
      return decodeUtf8(bytes);
    }
  };
}`;

const bareContext = createContext({ setTimeout, clearTimeout, queueMicrotask, atob, btoa });

// Metro prefers the `react-native` replacements of a package.json. esbuild knows only `browser`.
const NATIVE_REPLACEMENTS: Plugin = {
  name: 'native-replacements',
  setup: ({ onLoad }) =>
    onLoad({ filter: /@exodus.*\.browser\.js$/ }, ({ path }) => ({
      contents: readFileSync(path.replace('.browser.js', '.native.js'), 'utf8'),
    })),
};

async function loadWorkload(): Promise<typeof nodeWorkload> {
  runInContext(
    HERMES_SETUP,
    bareContext,
  )({
    encodeUtf8: (text: string) => new TextEncoder().encode(text),
    decodeUtf8: (bytes: Uint8Array) => new TextDecoder().decode(bytes),
  });
  // Packages resolve as they do under Metro, where no Node module exists.
  const { outputFiles } = await build({
    entryPoints: [require.resolve('./workload')],
    bundle: true,
    write: false,
    globalName: 'workload',
    platform: 'browser',
    mainFields: ['react-native', 'browser', 'main'],
    plugins: [NATIVE_REPLACEMENTS],
    conditions: ['react-native'],
  });
  return runInContext(`${outputFiles[0]!.text}; workload`, bareContext);
}

describe('in a context with only what the phone provides', () => {
  let workload: typeof nodeWorkload;
  beforeAll(async () => {
    workload = await loadWorkload();
  });

  it.each(['Buffer', 'crypto', 'WebAssembly', 'require', 'document'])('%s is undefined', (name) => {
    expect(runInContext(`typeof ${name}`, bareContext)).toBe('undefined');
  });

  it('the archive of a backup is written and read', async () => {
    expect(await workload.archiveText('你好.txt', 'Café')).toEqual(['你好.txt', 'Café']);
  });

  it.each([
    ['a.md', Buffer.from('\ufeff---\ntitle: >-\n  Plan\n---\n**Café**', 'utf16le')],
    [
      'Plan.html',
      Buffer.from('<meta charset=windows-1252><style>p{font-weight:700}</style><p>Café', 'latin1'),
    ],
  ])('%s is decoded and imported', async (name, content) => {
    expect(await workload.importNote(name, content)).toEqual(['Plan', '<p><b>Café</b></p>']);
  });

  it('a note is parsed, searched and exported as it is under Node', () => {
    const html = '<p>Caf&eacute; <strong>big</strong> 🙂</p><ul><li>café</li></ul><hr>';
    const result = workload.processNote('Title', html, 'CAFÉ');
    expect(result).toMatchObject({
      matchCount: 2,
      markdown: expect.stringContaining('Café **big**'),
    });
    expect(result).toEqual(nodeWorkload.processNote('Title', html, 'CAFÉ'));
  });
});
