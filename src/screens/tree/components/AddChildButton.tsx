import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import type { Goal } from '../../../domain/schemas';
import { useAddChild } from '../hooks/useAddChild';

export function AddChildButton({ parent }: { parent: Goal }) {
  const { t } = useTranslation();
  const { childLevel, openChildEditor } = useAddChild(parent);
  return (
    <IconButton
      icon="add"
      label={t(`tree.addChild.${childLevel}`, { title: parent.title })}
      onPress={openChildEditor}
    />
  );
}
