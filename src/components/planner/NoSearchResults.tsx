import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';

export function NoSearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage', { query: query.trim() })}
    />
  );
}
