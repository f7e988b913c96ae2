import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, type BannerProps } from '@components/Banner';
import { useServices } from '@hooks/useServices';
import type { QsoNotice } from '@services/station/qsoTypes';

function describeNotice(notice: QsoNotice): Pick<BannerProps, 'kind' | 'title' | 'message'> {
  switch (notice.kind) {
    case 'cqUnanswered':
      return {
        kind: 'info',
        title: 'Nobody answered your CQ',
        message: 'Call again, or try a clear frequency.',
      };
    case 'noAnswer':
      return {
        kind: 'info',
        title: `No answer from ${notice.partnerCall}`,
        message: 'Tap their next decode to try again.',
      };
    case 'notLogged':
      return {
        kind: 'warning',
        title: `${notice.partnerCall} was not logged`,
        message: 'The reports were not exchanged. You can add the contact in the Log.',
      };
    case 'messageRefused':
      return {
        kind: 'error',
        title: `“${notice.text}” does not fit in a message`,
        message: notice.text.startsWith('CQ ')
          ? 'With this callsign, call CQ without a modifier. Remove it in Settings.'
          : 'It would arrive altered, so it was not sent.',
      };
  }
}

export function ContactNotice(): ReactElement | null {
  const { qso } = useServices();
  const notice = useStore(qso.store, state => state.notice);
  return notice && <Banner {...describeNotice(notice)} onDismiss={() => qso.dismissNotice()} />;
}
