import type { Day } from '@payday/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

const useMove = create<{ date: Day | null }>(() => ({ date: null }));

export const announceMove = (date: Day): void => useMove.setState({ date });

/** The date that was just confirmed, until the screen that shows it is left. */
export function useJustMoved(): Day | null {
  useFocusEffect(useCallback(() => () => useMove.setState({ date: null }), []));
  return useMove((move) => move.date);
}
