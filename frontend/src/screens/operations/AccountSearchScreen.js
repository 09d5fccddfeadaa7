import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Divider, EmptyState, ListRow, PagedList, TextField } from '../../components';
import { useAccountSearch } from '../../hooks/useOperationsData';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatPlate } from '../../utils/format';
import { formatPhone } from '../../utils/phone';
import { ConsoleScreen } from './ConsoleScreen';
import { StatusBadge } from './StatusBadge';

const MAX_QUERY_LENGTH = 100;

export function AccountSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useAccountSearch(searchText);

  function renderAccount({ item: { id, name, role, phone, plate, status } }) {
    const summary = `${t(`operations.role.${role}`)} · ${formatPhone(phone)}`;
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={plate ? `${summary}\n${formatPlate(plate)}` : summary}
        trailing={status === 'active' ? null : <StatusBadge status={status} />}
        onPress={() => navigation.navigate('Account', { userId: id })}
      />
    );
  }

  return (
    <ConsoleScreen title={t('operations.tabs.accounts')}>
      <TextField
        isLabelHidden
        label={t('operations.accounts.search')}
        placeholder={t('operations.accounts.search')}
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
