import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '../utils/errorLog/errorLog';

export const CACHE_KEYS = {
  launch: ['launch'],
  settings: ['settings'],
  notes: ['notes'],
  firstNotes: ['firstNotes'],
  noteVersions: ['noteVersions'],
  folders: ['folders'],
  files: ['files'],
  /** Prefix of what has been read from the content of the files. */
  fileIndex: ['fileIndex'],
  readingPositions: ['readingPositions'],
  /** Prefix of what the viewer reads from an open PDF. */
  viewer: ['viewer'],
  signatures: ['signatures'],
  errorLog: ['errorLog'],
  /** Prefix of thumbnails and previews, which are derived from a tool's inputs. */
  images: ['images'],
  /** Prefix of what a tool's form reads from its inputs. */
  inputFacts: ['inputFacts'],
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError('query', error) }),
    mutationCache: new MutationCache({ onError: (error) => logError('mutation', error) }),
    defaultOptions: {
      // Only this process writes the data, so a cached read stays valid until a write updates it.
      // Structural sharing would deep-compare every note on each save.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: false,
      },
      // A retained mutation would keep its variables, passwords included, in memory.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
