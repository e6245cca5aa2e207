import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Confirmation } from './Confirmation';
import { OverlayHost } from './OverlayHost';
import type { EditorExit } from '../../hooks/useEditorExit';

/** Wraps an editor and asks for confirmation when `exit` has intercepted a navigation. */
export function DiscardGuard({ exit, children }: { exit: EditorExit; children: ReactNode }) {
  const { t } = useTranslation();
  const confirmation = exit.isConfirmingDiscard && (
    <BottomSheet onClose={exit.keepEditing}>
      <Confirmation
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        isDestructive
        onConfirm={exit.discardChanges}
        onCancel={exit.keepEditing}
      />
    </BottomSheet>
  );
  return <OverlayHost overlay={confirmation}>{children}</OverlayHost>;
}
