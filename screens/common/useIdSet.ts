import { useCallback, useState } from 'react';

/** Returns a set of ids, and a stable function that adds or removes one. */
export function useIdSet() {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const setMembership = useCallback((id: string, isMember: boolean) => {
    setIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (isMember) nextIds.add(id);
      else nextIds.delete(id);
      return nextIds;
    });
  }, []);
  return [ids, setMembership] as const;
}
