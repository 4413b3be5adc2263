import { weakMapMemoize } from '@reduxjs/toolkit';

import { normalizeSearchText } from '@/lib/text';

import type { Client } from './schema';

function toSearchKey(name: string): string {
  return normalizeSearchText(name.replace(/[,-]/g, ' ')).replace(/['.]/g, '');
}

const buildNameIndex = weakMapMemoize((clients: readonly Client[]) =>
  clients
    .map((client) => ({ client, key: toSearchKey(client.displayName) }))
    .sort((left, right) => (left.key < right.key ? -1 : Number(left.key > right.key))),
);

/** Returns the clients whose name contains every word of `query`, in alphabetical order. */
export function searchClients(clients: readonly Client[], query: string): Client[] {
  const words = toSearchKey(query).split(' ');
  return buildNameIndex(clients)
    .filter(({ key }) => words.every((word) => key.includes(word)))
    .map(({ client }) => client);
}
