import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { TextLink } from '../../../components/TextLink';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** Reports a poor connection or either side's audio-only mode during a connected call. */
export function CallNotice({
  call,
  callState: { isAudioOnly, isConnectionPoor, peerMedia },
  peer,
}) {
  const { t } = useTranslation();
  useAnnouncement(isConnectionPoor && t('visit:call.poorConnection'));

  if (isAudioOnly) {
    return (
      <Banner
        icon="headphones"
        title={t('visit:call.videoPaused')}
        action={
          <TextLink
            label={t('visit:call.resumeVideo')}
            color="info"
            onPress={call.leaveAudioOnly}
          />
        }
      />
    );
  }
  if (peerMedia.isAudioOnly) {
    return (
      <Banner
        icon="headphones"
        title={t('visit:call.peerAudioOnly', { name: peer.shortName })}
      />
    );
  }
  if (isConnectionPoor) {
    return (
      <Banner
        tone="warning"
        icon="wifi-strength-1-alert"
        title={t('visit:call.poorConnection')}
        action={
          <TextLink
            label={t('visit:call.useAudioOnly')}
            color="warning"
            onPress={call.enterAudioOnly}
          />
        }
      />
    );
  }
  return null;
}
