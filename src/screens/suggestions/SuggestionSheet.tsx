import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestStatus } from './components/RequestStatus';
import { SuggestionList } from './components/SuggestionList';
import { useSuggestionRequest } from './hooks/useSuggestionRequest';
import { usePlannerState } from '../../application/PlannerContext';
import { selectGoalNode } from '../../application/selectors';
import { BottomSheet } from '../../components/common/BottomSheet';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { SheetHeader } from '../../components/common/SheetHeader';
import { RouteDismissal } from '../../components/layout/RouteDismissal';
import type { GoalNode } from '../../domain/goalTree';
import { useEditorExit } from '../../hooks/useEditorExit';
import type { RootScreenProps } from '../../navigation/routes';

function Suggestions({ node, onClose }: { node: GoalNode; onClose: () => void }) {
  const { t } = useTranslation();
  const { title } = node.goal;
  const { result, repeatRequest } = useSuggestionRequest(title);
  const [hasEdits, setHasEdits] = useState(false);
  const exit = useEditorExit(hasEdits);
  const isReady = result?.status === 'ready';

  return (
    <DiscardGuard exit={exit}>
      <BottomSheet onClose={onClose}>
        <SheetHeader
          icon="sparkles"
          title={t('suggestions.title')}
          subtitle={t(isReady ? 'suggestions.readySubtitle' : 'suggestions.subtitle', { title })}
          onClose={onClose}
        />
        {isReady ? (
          <SuggestionList
            parent={node}
            suggestions={result.suggestions}
            exit={exit}
            onEdit={() => setHasEdits(true)}
          />
        ) : (
          <RequestStatus result={result} onRepeat={repeatRequest} onClose={onClose} />
        )}
      </BottomSheet>
    </DiscardGuard>
  );
}

export function SuggestionSheet({ route, navigation }: RootScreenProps<'Suggestions'>) {
  const node = usePlannerState((state) => selectGoalNode(state, route.params.goalId));
  return node ? (
    <Suggestions node={node} onClose={() => navigation.goBack()} />
  ) : (
    <RouteDismissal />
  );
}
