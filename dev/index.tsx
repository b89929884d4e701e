import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '../src/App';
import { createStorage } from '../src/storage/createStorage';
import { browserDevice } from './browserDevice';
import { browserFileSystem } from './browserFileSystem';
import { browserKeyValueStore } from './browserKeyValueStore';

const storage = createStorage({
  keyValueStore: browserKeyValueStore,
  fileSystem: browserFileSystem,
  createId: browserDevice.createId,
});

// Lets the browser tests and the console seed data and make a stand-in fail.
Object.assign(globalThis, { deckle: { storage, device: browserDevice } });

function DevApp(): ReactNode {
  return <App storage={storage} device={browserDevice} />;
}

async function restartWithSampleData(): Promise<void> {
  const { loadSampleData } = await import('./sampleData/loadSampleData');
  await storage.open();
  await loadSampleData(storage);
  location.replace('/');
}

if (new URLSearchParams(location.search).has('sample')) void restartWithSampleData();
else registerRootComponent(DevApp);
