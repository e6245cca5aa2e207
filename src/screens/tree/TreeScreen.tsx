import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TreeFilters } from './components/TreeFilters';
import { TreeList } from './components/TreeList';
import { useActions, usePlannerState } from '../../application/PlannerContext';
import { selectHasGoals } from '../../application/selectors';
import { IconButton } from '../../components/common/IconButton';
import { TabScreen, TabScrollView } from '../../components/layout/TabScreen';
import { EmptyPlanCard } from '../../components/planner/EmptyPlanCard';
import { NEW_LARGE_GOAL } from '../../navigation/routes';

export function TreeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSearch, closeSearch } = useActions();
  const hasGoals = usePlannerState(selectHasGoals);
  const isSearchOpen = usePlannerState((state) => state.isSearchOpen);

  const headerActions = (
    <>
      {hasGoals && (
        <IconButton
          isOutlined
          icon={isSearchOpen ? 'close' : 'search'}
          label={isSearchOpen ? t('search.close') : t('search.label')}
          onPress={isSearchOpen ? closeSearch : openSearch}
        />
      )}
      <IconButton
        isOutlined
        icon="add"
        label={t('editor.newTitles.large')}
        onPress={() => navigation.navigate('GoalEditor', NEW_LARGE_GOAL)}
      />
    </>
  );

  return (
    <TabScreen icon="git-network" title={t('tabs.Tree')} headerActions={headerActions}>
      {hasGoals ? (
        <>
          <TreeFilters />
          <TreeList />
        </>
      ) : (
        <TabScrollView>
          <EmptyPlanCard />
        </TabScrollView>
      )}
    </TabScreen>
  );
}
