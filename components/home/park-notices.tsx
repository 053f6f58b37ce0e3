import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAppSelector } from '@/hooks/use-store';
import { selectParksById } from '@/store/catalogue-slice';
import { selectActiveNotices } from '@/store/poi-selectors';

export function ParkNotices(): ReactElement {
  const notices = useAppSelector(selectActiveNotices);
  const parksById = useAppSelector(selectParksById);

  return (
    <>
      {notices.map((notice) => (
        <Notice
          key={notice.id}
          tone="warning"
          icon="bell"
          title={parksById.get(notice.parkId ?? '')?.name}
          message={notice.text}
        />
      ))}
    </>
  );
}
