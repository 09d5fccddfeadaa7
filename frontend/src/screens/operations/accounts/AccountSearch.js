import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, EmptyState, FilterPills, PagedList, TextField } from '../../../components/ui';
import { useSingleSelection } from '../../../hooks/common/useSelection';
import { useAccountSearch, useWorkload } from '../../../hooks/operations/useOperationsQueries';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatFilterLabel, formatPlate } from '../../../utils/format';
import { formatPhone } from '../../../utils/phone';
import { PersonRow } from '../PersonRow';
import { hasDifferentVerifiedName } from './verifiedName';

const MAX_QUERY_LENGTH = 100;
const FILTERS = ['all', 'awaiting_review', 'suspended'];

export function AccountSearch() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useSingleSelection('all');
  const query = useAccountSearch(searchText, filter);
  const reviewCount = useWorkload()?.suspensionReviewCount;
  const emptyKey = searchText.trim() === '' ? filter : 'all';

  function getFilterLabel(value) {
    const label = t(`operations.accounts.filters.${value}`);
    return value === 'awaiting_review' ? formatFilterLabel(label, reviewCount) : label;
  }

  function renderAccount({ item: account }) {
    const { role, phone, plate, verifiedName } = account;
    const summary = [t(`operations.role.${role}`), plate && formatPlate(plate)].filter(Boolean);
    const lines = [
      hasDifferentVerifiedName(account) && t('operations.account.verifiedAs', { verifiedName }),
      summary.join(' · '),
      formatPhone(phone),
    ];
    return <PersonRow person={account} subtitle={lines.filter(Boolean).join('\n')} />;
  }

  return (
    <>
      <TextField
        isLabelHidden
        label={t('operations.accounts.search')}
        placeholder={t('operations.accounts.placeholder')}
        value={searchText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setSearchText}
      />
      <FilterPills
        filters={FILTERS}
        selectedFilter={filter}
        getLabel={getFilterLabel}
        onSelect={setFilter}
      />
      <PagedList
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={
          <EmptyState
            title={t(`operations.accounts.empty.${emptyKey}.title`)}
            message={t(`operations.accounts.empty.${emptyKey}.message`)}
          />
        }
        renderItem={renderAccount}
        ItemSeparatorComponent={Divider}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
