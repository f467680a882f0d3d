import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { QuoteBanner } from '../QuoteStatus/QuoteBanner.js';
import { SyncNotice } from '../SyncNotice/SyncNotice.js';

/** The sync and price banners. A blocked first sync also blocks prices, so it shows only one. */
export function PortfolioNotices() {
  const { isFirstSyncBlocked } = useSyncStatus();
  return (
    <>
      <SyncNotice />
      {!isFirstSyncBlocked && <QuoteBanner />}
    </>
  );
}
