import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSession } from '../../hooks/useSession.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { ListRow } from '../ListRow/ListRow.js';

export function SignOutRow() {
  const { t } = useTranslation();
  const { email } = useSession();
  const signOut = useSignOut();
  return (
    <ListRow
      icon="logout"
      aria-label={t('signOut.title')}
      title={t('signOut.title')}
      subtitle={email}
      trailing={signOut.isRunning ? <ActivityIndicator /> : undefined}
      onPress={signOut.run}
    />
  );
}
