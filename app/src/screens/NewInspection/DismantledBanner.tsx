import { RESCAN_INSTRUCTION, type Scaffold } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';

/** An outdated cache can open a dismantled scaffold for a tag that is now on another one. */
export function DismantledBanner({ scaffold }: { scaffold: Scaffold }): ReactNode {
  return (
    scaffold.status === 'dismantled' && (
      <Banner
        tone="danger"
        title={`${scaffold.ref} has been dismantled`}
        message={`This inspection joins its history and changes no status. ${RESCAN_INSTRUCTION}`}
      />
    )
  );
}
