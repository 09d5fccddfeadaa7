import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../components/ui';
import { useFareRules } from '../../hooks/operations/useFareRules';
import { FareRuleCard } from './fares/FareRuleCard';
import { LoadingScreen } from './LoadingScreen';

export function FaresScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useFareRules();
  const title = t('fares.title');
  const goBack = () => navigation.goBack();

  if (!query.data) {
    return <LoadingScreen title={title} query={query} onBack={goBack} />;
  }
  return (
    <Screen title={title} onBack={goBack} onRefresh={query.refetch}>
      <Text color="textSecondary">{t('fares.message')}</Text>
      {query.data.map((rule) => (
        <FareRuleCard key={rule.rideType} rule={rule} />
      ))}
    </Screen>
  );
}
