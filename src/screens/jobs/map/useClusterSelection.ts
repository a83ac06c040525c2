import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { MapSearch } from '../../../api/clusters';
import type { JobCluster } from '../../../api/schema';
import { useAndroidBack } from '../../../utils/useAndroidBack';

/** Holds the tapped cluster. A change of search and Android Back both clear it. */
export function useClusterSelection(search: MapSearch) {
  const searchHash = hashKey([search]);
  const [selection, setSelection] = useState<{
    searchHash: string;
    cluster: JobCluster;
  }>();
  if (selection && selection.searchHash !== searchHash) {
    setSelection(undefined);
  }

  const clearSelection = () => setSelection(undefined);
  useAndroidBack(selection && clearSelection);

  return {
    selected: selection?.cluster,
    select: (cluster: JobCluster) => setSelection({ searchHash, cluster }),
    clearSelection,
  };
}
