import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadOffers } from '../services/billing/billing.js';
import { useServices } from './useServices.js';

const LOADING_STATE = { status: 'loading', offers: [] };

/** The plans on sale and the user's selection. `status` is 'loading', 'loaded' or 'failed'. */
export function useOffers() {
  const { t } = useTranslation();
  const services = useServices();
  const [{ status, offers }, setState] = useState(LOADING_STATE);
  const [selectedProductId, selectProduct] = useState(null);

  useEffect(() => {
    if (status === 'loading') {
      loadOffers(services).then(
        (loadedOffers) => setState({ status: 'loaded', offers: loadedOffers }),
        () => setState({ status: 'failed', offers: [] }),
      );
    }
  }, [services, status]);

  return {
    status,
    offers,
    selectedOffer: offers.find((offer) => offer.productId === selectedProductId) ?? offers[0],
    selectProduct,
    reload: () => setState(LOADING_STATE),
    storeName: t(`plan.stores.${services.appStore.name}`),
  };
}
