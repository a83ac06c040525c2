import { useFocusEffect } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { MapSearch } from '../../../api/clusters';
import type { JobCluster } from '../../../api/schema';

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

  useFocusEffect(
    useCallback(() => {
      if (selection && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            setSelection(undefined);
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [selection]),
  );

  return {
    selected: selection?.cluster,
    select: (cluster: JobCluster) => setSelection({ searchHash, cluster }),
    clearSelection: () => setSelection(undefined),
  };
}
