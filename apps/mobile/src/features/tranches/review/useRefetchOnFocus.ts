import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/**
 * Reads a query again whenever its screen comes to the front. A screen stays mounted under the one above it, and
 * staff have no live feed to tell them what a colleague did meanwhile.
 */
export function useRefetchOnFocus({ refetch }: Pick<UseQueryResult, 'refetch'>): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
