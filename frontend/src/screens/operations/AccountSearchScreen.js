import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, EmptyState, PagedList, TextField } from '../../components';
import { useAccountSearch } from '../../hooks/useOperationsData';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatPlate } from '../../utils/format';
import { formatPhone } from '../../utils/phone';
import { ConsoleScreen } from './ConsoleScreen';
import { PersonRow } from './PersonRow';

const MAX_QUERY_LENGTH = 100;

export function AccountSearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useAccountSearch(searchText);

  function renderAccount({ item: account }) {
    const { role, phone, plate } = account;
    const summary = [t(`operations.role.${role}`), plate && formatPlate(plate)].filter(Boolean);
    return (
      <PersonRow person={account} subtitle={`${summary.join(' · ')}\n${formatPhone(phone)}`} />
    );
  }

  return (
    <ConsoleScreen title={t('operations.tabs.accounts')}>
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
      <PagedList
        query={query}
        errorMessage={query.error && getErrorMessage(query.error)}
        emptyState={
          <EmptyState
            title={t('operations.accounts.empty.title')}
            message={t('operations.accounts.empty.message')}
          />
        }
        renderItem={renderAccount}
        ItemSeparatorComponent={Divider}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </ConsoleScreen>
  );
}
