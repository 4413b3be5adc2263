import { buildClient } from '@/test/builders/people';

import { searchClients } from './searchClients';

const clients = ['Zoë O’Neil', 'amara King', 'Maya Reyes-Cruz'].map((displayName) =>
  buildClient({ id: displayName, displayName }),
);

function searchNames(query: string) {
  return searchClients(clients, query).map((client) => client.displayName);
}

describe('searchClients', () => {
  it('sorts by name whatever its letter case', () => {
    expect(searchNames('')).toEqual(['amara King', 'Maya Reyes-Cruz', 'Zoë O’Neil']);
  });

  it.each(['zoe', ' ZOË ', "o'neil", 'oneil'])('finds Zoë O’Neil by %j', (query) => {
    expect(searchNames(query)).toEqual(['Zoë O’Neil']);
  });

  it('accepts the words of a name in any order', () => {
    expect(searchNames('Cruz, Maya')).toEqual(['Maya Reyes-Cruz']);
  });
});
