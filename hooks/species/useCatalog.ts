import { useCatalogStore, type IndexedCatalog } from '@/stores/catalogStore';

export function useCatalog(): IndexedCatalog {
  return useCatalogStore();
}
