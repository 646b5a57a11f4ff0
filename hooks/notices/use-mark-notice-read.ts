import { useEffect } from 'react';

import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';

/** Marks each `noticeId` that it is given as read. */
export function useMarkNoticeRead(noticeId: string | undefined): void {
  const { notices } = useServices();
  const runAction = useRunAction();
  useEffect(() => {
    if (noticeId) void runAction('mark notice read', () => notices.markNoticeRead(noticeId));
  }, [noticeId, notices, runAction]);
}
