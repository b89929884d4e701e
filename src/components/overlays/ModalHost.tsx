import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationContext, type ConfirmationRequest } from '../../hooks/useConfirmation';
import { useHaptic } from '../../hooks/useHaptic';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import { OverlayHost } from './OverlayHost';

interface PendingConfirmation extends ConfirmationRequest {
  resolve(isAccepted: boolean): void;
}

/** Hosts all sheets and dialogs, and provides `useConfirmation` to them and to `children`. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const playHaptic = useHaptic();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback(
    (request: ConfirmationRequest) =>
      new Promise<boolean>((resolve) => {
        setPending((replaced) => {
          replaced?.resolve(false);
          return { ...request, resolve };
        });
        request.signal?.addEventListener('abort', () => {
          setPending((current) => (current?.resolve === resolve ? null : current));
          resolve(false);
        });
      }),
    [],
  );

  function settleConfirmation(isAccepted: boolean): void {
    if (isAccepted && pending?.isDestructive) playHaptic();
    setPending(null);
    pending?.resolve(isAccepted);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <OverlayHost>
        {children}
        {pending && (
          <Dialog
            key={pending.title}
            title={pending.title}
            message={pending.message}
            onClose={() => settleConfirmation(false)}
            buttons={
              <>
                <Button
                  variant="secondary"
                  label={pending.rejectLabel ?? t('common.cancel')}
                  onPress={() => settleConfirmation(false)}
                />
                <Button
                  variant={pending.isDestructive ? 'danger' : 'primary'}
                  label={pending.acceptLabel}
                  onPress={() => settleConfirmation(true)}
                />
              </>
            }
          />
        )}
      </OverlayHost>
    </ConfirmationContext>
  );
}
