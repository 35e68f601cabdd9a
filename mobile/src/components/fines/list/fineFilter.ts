import type { ChargeFilter } from '../../../api/charges';

export type FineFilter = Pick<
  ChargeFilter,
  'status' | 'memberId' | 'sourceId' | 'from' | 'to' | 'search'
>;

export interface FineFilterProps {
  filter: FineFilter;
  onFilterChange: (filter: FineFilter) => void;
}

export const isFilterActive = (filter: FineFilter) => Object.values(filter).some(Boolean);
