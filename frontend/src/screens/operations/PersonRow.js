import { useNavigation } from '@react-navigation/native';

import { Avatar, ListRow } from '../../components/ui';
import { StatusBadge } from './StatusBadge';

/** Opens the user's account. A `status` other than 'active' is shown as a badge. */
export function PersonRow({ person: { id, name, status = 'active' }, subtitle, style }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={status === 'active' ? null : <StatusBadge status={status} />}
      onPress={() => navigation.navigate('Account', { userId: id })}
      style={style}
    />
  );
}
