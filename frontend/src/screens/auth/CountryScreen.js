import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Divider, EmptyState, Icon, ListRow, Screen, Text, TextField } from '../../components/ui';
import { searchCountries } from '../../utils/phone';

export function CountryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function renderCountry({ item: { code, name, callingCode } }) {
    const isSelected = code === route.params.countryCode;
    return (
      <ListRow
        title={name}
        aria-label={`${name}, ${callingCode}`}
        aria-selected={isSelected}
        trailing={
          <>
            {isSelected && <Icon name="check" color="accent" />}
            <Text color="textSecondary">{callingCode}</Text>
          </>
        }
        onPress={() => navigation.popTo('Welcome', { countryCode: code })}
      />
    );
  }

  return (
    <Screen title={t('auth.country.title')} onBack={navigation.goBack} isScrollable={false}>
      <TextField
        label={t('auth.country.searchLabel')}
        placeholder={t('auth.country.searchLabel')}
        isLabelHidden
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <FlatList
        data={searchCountries(query)}
        keyExtractor={({ code }) => code}
        renderItem={renderCountry}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            title={t('auth.country.emptyTitle')}
            message={t('auth.country.emptyMessage')}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}
