import { useNavigation } from '@react-navigation/native';

import { Avatar, ListRow } from '../../../components';

export function PersonRow({ userId, name, subtitle }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Account', { userId })}
    />
  );
}
