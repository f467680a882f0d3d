import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';

/** Names the operator and the support address, if the build sets them. */
export function OperatorCard() {
  const { t } = useTranslation();
  const { build, links } = useServices();
  const { OPERATOR_NAME: operatorName, SUPPORT_EMAIL: supportEmail } = build.settings;
  const openMail = useAsyncAction(() => links.openUrl(`mailto:${supportEmail}`));

  if (!operatorName && !supportEmail) {
    return null;
  }
  return (
    <ListCard>
      {Boolean(operatorName) && (
        <ListRow icon="domain" title={operatorName} subtitle={t('legal.operator')} />
      )}
      {Boolean(supportEmail) && (
        <ListRow
          icon="email-outline"
          title={t('legal.contact')}
          subtitle={supportEmail}
          onPress={openMail.run}
        />
      )}
    </ListCard>
  );
}
