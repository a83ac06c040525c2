import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import type { Position } from '../utils/geo';
import { readData, useApi } from './client';

const RESULT_COUNT = 6;

/** Searches the gazetteer, places near bias first. An empty searchText sends no request. */
export function usePlaceSearch(searchText: string, bias?: Position) {
  const api = useApi();
  const query = {
    q: searchText,
    lat: bias?.lat,
    lng: bias?.lng,
    limit: RESULT_COUNT,
  };
  return useQuery({
    queryKey: ['places', query],
    queryFn: () => readData(api.GET('/places', { params: { query } })),
    enabled: searchText !== '',
    placeholderData: searchText ? keepPreviousData : undefined,
  });
}

/** Names a position. The server refuses one outside India. */
export function useReversePlace() {
  const api = useApi();
  return useMutation({
    mutationFn: ({ lat, lng }: Position) =>
      readData(api.GET('/places/reverse', { params: { query: { lat, lng } } })),
  });
}
