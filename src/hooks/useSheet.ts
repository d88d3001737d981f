import { onlineManager, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ConnectionError } from '../api/errors';
import { getOrderDirectory } from '../domain/order';
import { getDefaultPaper, type Paper } from '../domain/paper';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { paperChosen, selectChosenPaper } from '../store/preparationSlice';
import { useOrderId } from './useOrder';
import { useRuntime } from './useRuntime';

const DOWNLOAD_TIMEOUT_MS = 30_000;

export interface Sheet {
  paper: Paper;
  /** The PDF, relative to the private directory. It exists while `status` is `ready`. */
  path: string;
  status: 'loading' | 'ready' | 'failed';
  choosePaper(paper: Paper): void;
  /** Fails the sheet, so that `reload` replaces a cached file that cannot be displayed. */
  reportUnreadable(): void;
  reload(): Promise<void>;
}

/** Downloads the sheet once per paper, and serves it from the order's directory after that. */
export function useSheet(): Sheet {
  const { auth, services } = useRuntime();
  const { config, files, downloadPdf, getRegionCode } = services;
  const dispatch = useAppDispatch();
  const paper = useAppSelector(selectChosenPaper) ?? getDefaultPaper(getRegionCode());
  const path = `${getOrderDirectory(useOrderId())}/spalla-sheet-${paper}.pdf`;
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);

  const download = useQuery({
    queryKey: ['sheet', path],
    staleTime: Infinity,
    queryFn: async () => {
      if (await files.getSize(path)) {
        return path;
      }
      if (!onlineManager.isOnline()) {
        throw new ConnectionError('offline');
      }
      await downloadPdf({
        url: `${config.apiUrl}/sheet?paper=${paper}`,
        headers: { Authorization: `Bearer ${auth.getToken()}` },
        path,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      });
      return path;
    },
  });

  function getStatus(): Sheet['status'] {
    if (download.isFetching || download.isPending) {
      return 'loading';
    }
    return download.isError || unreadablePath === path ? 'failed' : 'ready';
  }

  return {
    paper,
    path,
    status: getStatus(),
    choosePaper: (chosenPaper) => dispatch(paperChosen(chosenPaper)),
    reportUnreadable: () => setUnreadablePath(path),
    async reload() {
      await files.remove(path);
      await download.refetch();
      setUnreadablePath(null);
    },
  };
}
