import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface EditorExit {
  isConfirmingDiscard: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Runs `exit`, by default a back navigation, if `submit` returns true. Succeeds at most once. */
  submitAndExit: (submit: () => boolean, exit?: () => void) => void;
  /** Runs `action` at most once and goes back, whatever its result. */
  runAndExit: (action: () => void) => void;
}

/** Intercepts every way of leaving the current route while `hasUnsavedChanges` is true. */
export function useEditorExit(hasUnsavedChanges: boolean): EditorExit {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSubmittedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSubmittedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const submitAndExit: EditorExit['submitAndExit'] = (submit, exit) => {
    if (isSubmittedRef.current || !submit()) return;
    isSubmittedRef.current = true;
    if (exit) exit();
    else navigation.goBack();
  };

  return {
    isConfirmingDiscard: blockedAction !== null,
    discardChanges: () => {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
    submitAndExit,
    runAndExit: (action) =>
      submitAndExit(() => {
        action();
        return true;
      }),
  };
}
