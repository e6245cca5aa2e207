import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Typography } from './Typography';
import { spacing } from '../../theme/metrics';

interface ConfirmationProps {
  title?: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Details or errors, shown above the buttons. */
  children?: ReactNode;
}

/** The content of every confirmation sheet. */
export function Confirmation(props: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      {props.title && (
        <Typography role="heading" variant="heading">
          {props.title}
        </Typography>
      )}
      <Typography color="textSecondary">{props.message}</Typography>
      {props.children}
      <View style={styles.buttons}>
        <Button
          label={props.confirmLabel}
          variant={props.isDestructive ? 'danger' : 'primary'}
          isBusy={props.isBusy}
          onPress={props.onConfirm}
        />
        <Button
          label={props.cancelLabel ?? t('common.cancel')}
          variant="secondary"
          isDisabled={props.isBusy}
          onPress={props.onCancel}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.xs },
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
