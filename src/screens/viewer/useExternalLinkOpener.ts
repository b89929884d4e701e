import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/services';
import { useShowError, useShowToast } from '../../hooks/toasts';
import { useConfirmation } from '../../hooks/useConfirmation';
import { parseExternalLink } from '../../jobs/reader/parseExternalLink';

/** Returns a function that asks the user, and then hands a link's address to another app. */
export function useExternalLinkOpener(): (address: string) => Promise<void> {
  const { t } = useTranslation();
  const { externalApps } = useDevice();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const showError = useShowError();

  return async (address) => {
    const link = parseExternalLink(address);
    if (!link) return showToast({ tone: 'info', message: t('viewer.link.unsupported') });
    const isConfirmed = await requestConfirmation({
      title: t('viewer.link.title', { target: link.target }),
      message: `${t('viewer.link.message')}\n\n${link.url}`,
      acceptLabel: t('common.open'),
    });
    if (isConfirmed) await externalApps.openLink(link.url).catch(showError);
  };
}
