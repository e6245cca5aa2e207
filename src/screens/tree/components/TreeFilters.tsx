import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectAreas } from '../../../application/selectors';
import { Chip, ChipScroller } from '../../../components/common/Chip';
import { SearchField } from '../../../components/common/SearchField';
import { AreaChip } from '../../../components/planner/AreaChip';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { spacing } from '../../../theme/metrics';

function AreaFilter() {
  const { t } = useTranslation();
  const { setAreaFilter } = useActions();
  const areas = usePlannerState(selectAreas);
  const { areaFilter, leadingArea } = usePlannerState((state) => ({
    areaFilter: state.areaFilter,
    leadingArea: state.leadingArea,
  }));
  const orderedAreas = [
    ...areas.filter((area) => area === leadingArea),
    ...areas.filter((area) => area !== leadingArea),
  ];
  return (
    <ChipScroller key={leadingArea}>
      <Chip
        text={t('tree.allAreas')}
        isSelected={areaFilter === null}
        onPress={() => setAreaFilter(null)}
      />
      {orderedAreas.map((area) => (
        <AreaChip
          key={area}
          area={area}
          isSelected={area === areaFilter}
          onPress={() => setAreaFilter(area === areaFilter ? null : area)}
        />
      ))}
    </ChipScroller>
  );
}

export function TreeFilters() {
  const { setSearchQuery, closeSearch } = useActions();
  const isFocused = useIsFocused();
  const isSearchOpen = usePlannerState((state) => state.isSearchOpen);
  const searchQuery = usePlannerState((state) => state.searchQuery);
  useAndroidBack(isSearchOpen && isFocused ? closeSearch : null);
  return (
    <View style={styles.container}>
      {isSearchOpen ? (
        <SearchField value={searchQuery} onChangeText={setSearchQuery} autoFocus />
      ) : (
        <AreaFilter />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
