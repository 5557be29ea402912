import type { Photo } from '@putlog/domain';
import { useEffect, useState } from 'react';
import { usePlatformServices } from '../../hooks/usePlatformServices';

type PhotoReference = Pick<Photo, 'id' | 'takenAt'>;

/** Adds display URLs to photos that are only on this device. They are empty until a file is found. */
export function useLocalPhotos(references: readonly PhotoReference[] | undefined): Photo[] {
  const { photoFileStore } = usePlatformServices();
  const [urisById, setUrisById] = useState<Record<string, string | null>>({});

  useEffect(() => {
    for (const { id } of references ?? []) {
      void photoFileStore
        .getDisplayUri(id)
        .catch(() => null)
        .then((uri) =>
          setUrisById((current) => (current[id] === uri ? current : { ...current, [id]: uri })),
        );
    }
  }, [references, photoFileStore]);

  return (references ?? []).map(({ id, takenAt }) => {
    const url = urisById[id] ?? '';
    return { id, takenAt, url, thumbnailUrl: url };
  });
}
