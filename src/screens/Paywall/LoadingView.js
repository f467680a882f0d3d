import { Banner } from '../../components/Banner/Banner.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column } from '../../components/Layout/Layout.js';
import { Screen } from '../../components/Screen/Screen.js';
import { Skeleton, SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { PaywallHeader } from './PaywallHeader.js';

/** Shown until the first sync, because what the Paywall offers depends on the account. */
export function LoadingView() {
  const isOnline = useIsOnline();
  const getErrorText = useErrorText();
  return (
    <Screen header={<PaywallHeader />}>
      <Column gap="xl">
        <Column gap="md" align="center">
          <ItemArt group="logo" size={64} />
          <Skeleton width="50%" height={24} />
          <Skeleton width="70%" height={24} />
        </Column>
        <SkeletonList rowCount={3} />
      </Column>
      {!isOnline && (
        <Banner icon="cloud-off-outline" message={getErrorText('networkUnavailable')} />
      )}
    </Screen>
  );
}
