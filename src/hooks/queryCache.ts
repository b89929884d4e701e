import { QueryClient } from '@tanstack/react-query';

export const CACHE_KEYS = {
  launch: ['launch'],
  settings: ['settings'],
  notes: ['notes'],
  folders: ['folders'],
  files: ['files'],
  /** Prefix of thumbnails and previews, which are derived from a tool's inputs. */
  images: ['images'],
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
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
