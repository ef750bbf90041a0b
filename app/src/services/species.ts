import type { Species, SpeciesCatalog, SpeciesInput } from '@shotline/core/species/species';
import type { HttpClient } from './httpClient';

/** Resolves to null when `version` is current. */
export async function fetchSpeciesCatalog(
  http: HttpClient,
  version: string | undefined,
): Promise<SpeciesCatalog | null> {
  return (await http.get<SpeciesCatalog | ''>('/species/catalog', { version })) || null;
}

export function saveSpecies(http: HttpClient, speciesId: string, input: SpeciesInput): Promise<Species> {
  return http.put(`/species/${speciesId}`, input);
}

export function mergeSpecies(http: HttpClient, sourceId: string, targetId: string): Promise<Species> {
  return http.post(`/species/${sourceId}/merge`, { targetId });
}
