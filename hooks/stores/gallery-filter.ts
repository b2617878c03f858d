import { create } from 'zustand';

import type { FertilizerType } from '@/lib/rules/choices';

interface GalleryFilter {
  search: string;
  type: FertilizerType | 'all';
}

export const useGalleryFilter = create<GalleryFilter>(() => ({ search: '', type: 'all' }));

export function clearGalleryFilter(): void {
  useGalleryFilter.setState(useGalleryFilter.getInitialState());
}
