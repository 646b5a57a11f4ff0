import type { Notice } from '@/types/notice.types';

/** Returns a Monsey event published now, whose id and title are `id`. */
export function buildNotice(id: string, fields: Partial<Notice> = {}): Notice {
  return {
    id,
    communityId: 'monsey',
    kind: 'event',
    title: id,
    body: `Body of ${id}`,
    publishedAt: new Date(Date.now()).toISOString(),
    ...fields,
  };
}
