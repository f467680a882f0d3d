import { useTranslation } from 'react-i18next';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { Button } from '../Button/Button.js';
import { ListCard } from '../Card/ListCard.js';
import { EmptyState } from '../EmptyState/EmptyState.js';
import { ItemArt } from '../ItemArt/ItemArt.js';
import { Row } from '../Layout/Layout.js';
import { AddActionRow } from './AddActionRow.js';

/** The empty state with the three ways to add gold. */
export function EmptyPortfolio({ title, message }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={
        <Row gap="xs" align="flex-end">
          <ItemArt group="marengo" size={52} />
          <ItemArt group="sovereign" size={84} />
          <ItemArt group="bar" size={60} />
        </Row>
      }
    >
      <Button
        label={t('common.addActions.addItem.title')}
        icon="plus"
        onPress={() => openRoute('ItemEditor')}
      />
      <ListCard>
        <AddActionRow action="scanInvoice" />
        <AddActionRow action="importSpreadsheet" />
      </ListCard>
    </EmptyState>
  );
}
