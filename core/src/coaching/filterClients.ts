import { normalizeSearchText } from '../common/normalizeSearchText';

/** Returns the clients whose name contains every word of `searchText`. */
export function filterClients<Client extends { name: string }>(
  clients: readonly Client[],
  searchText: string,
): Client[] {
  const terms = normalizeSearchText(searchText).split(/\s+/);
  return clients.filter(({ name }) =>
    terms.every((term) => normalizeSearchText(name).includes(term)),
  );
}
