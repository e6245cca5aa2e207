import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryStatistics } from './components/HistoryStatistics';
import { MonthGrid } from './components/MonthGrid';
import { useActions, usePlannerState } from '../../application/PlannerContext';
import { selectLastSelectableDate, selectShownDate } from '../../application/selectors';
import { BottomSheet } from '../../components/common/BottomSheet';
import { PeriodHeader } from '../../components/common/PeriodHeader';
import { shiftMonth, toMonthKey } from '../../domain/dates';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { RootScreenProps } from '../../navigation/routes';

export function CalendarSheet({ navigation }: RootScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { showDate } = useActions();
  const shownDate = usePlannerState(selectShownDate);
  const lastDate = usePlannerState(selectLastSelectableDate);
  const [month, setMonth] = useState(toMonthKey(shownDate));

  return (
    <BottomSheet onClose={() => navigation.goBack()}>
      <PeriodHeader
        title={formatDate(month, 'month')}
        variant="heading"
        previousLabel={t('history.previousMonth')}
        nextLabel={t('history.nextMonth')}
        hasNext={month < toMonthKey(lastDate)}
        onStep={(step) => setMonth(shiftMonth(month, step))}
      />
      <MonthGrid
        month={month}
        selectedDate={shownDate}
        lastDate={lastDate}
        onSelect={(date) => {
          showDate(date);
          navigation.goBack();
        }}
      />
      <HistoryStatistics month={month} />
    </BottomSheet>
  );
}
