import { useEffect, useRef, useState } from 'react';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { downloadFile } from '../../services/api/downloadFile';
import type { FileRequest } from '../../services/api/downloadRequests';
import { type Failure, getAuthorizationHeaders, toFailure, useAppDispatch } from '../../store';

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number | null;
}

interface DownloadState {
  /** Present while a download runs. */
  progress?: DownloadProgress;
  failure?: Failure;
}

interface DownloadControls extends DownloadState {
  startDownload: (request: FileRequest) => Promise<void>;
  cancelDownload: () => void;
}

/** Runs one download at a time, and cancels it on unmount. */
export function useDownload(onDelivered: () => void): DownloadControls {
  const dispatch = useAppDispatch();
  const services = usePlatformServices();
  const [state, setState] = useState<DownloadState>({});
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelDownload(): void {
    controllerRef.current?.abort();
    setState({});
  }

  async function startDownload(request: FileRequest): Promise<void> {
    cancelDownload();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (nextState: DownloadState): void => {
      if (!signal.aborted) setState(nextState);
    };
    updateState({ progress: { receivedBytes: 0, totalBytes: null } });
    try {
      const isDelivered = await downloadFile(services, request, {
        signal,
        getHeaders: (forceRefresh) => dispatch(getAuthorizationHeaders(forceRefresh)),
        onProgress: (receivedBytes, totalBytes) =>
          updateState({ progress: { receivedBytes, totalBytes } }),
      });
      updateState({});
      if (isDelivered) onDelivered();
    } catch (error) {
      updateState({ failure: toFailure(error) });
    }
  }

  return { ...state, startDownload, cancelDownload };
}
