import { useCallback, useState } from 'react';

export interface Selection<Key> {
  /** In the order of tapping. */
  chosen: ReadonlySet<Key>;
  flip: (key: Key) => void;
  choose: (keys: Iterable<Key>) => void;
}

export function useSelection<Key>(initial: Iterable<Key> = []): Selection<Key> {
  const [chosen, setChosen] = useState<ReadonlySet<Key>>(() => new Set(initial));
  const choose = useCallback((keys: Iterable<Key>) => setChosen(new Set(keys)), []);
  const flip = useCallback((key: Key) => {
    setChosen((before) => {
      const after = new Set(before);
      if (!after.delete(key)) after.add(key);
      return after;
    });
  }, []);
  return { chosen, flip, choose };
}

/** Each key's place in the order of tapping, from 1. */
export function positionsOf<Key>(chosen: ReadonlySet<Key>): Map<Key, number> {
  return new Map(Array.from(chosen, (key, index) => [key, index + 1]));
}
