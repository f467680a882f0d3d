import { useTranslation } from 'react-i18next';
import { formatAlertTitle } from '../../../core/notifications/notificationText.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { Chip } from '../../components/Chip/Chip.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { Toggle } from '../../components/Toggle/Toggle.js';
import { useAlertDeletion } from '../../hooks/useAlertDeletion.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useStyles } from './styles.js';
import { useAlertState } from './useAlertState.js';
import { useAlertStatusText } from './useAlertStatusText.js';

const ICONS_BY_DIRECTION = { above: 'trending-up', below: 'trending-down' };

// The control is a sibling of the pressable row, because a screen reader skips a nested one.
export function AlertRow({ alert, isPaused, isLinked = false }) {
  const styles = useStyles();
  const title = formatAlertTitle(useFormatters(), alert);
  const { state, changeState } = useAlertState(alert);
  const statusText = useAlertStatusText({ ...alert, state }, isPaused);
  const isCompact = useIsCompactLayout();
  const { openRoute } = useRouteAccess();
  const icon = state === 'fired' ? 'check-circle-outline' : ICONS_BY_DIRECTION[alert.direction];

  return (
    <Row style={isLinked && styles.linkedRow}>
      <Column isFlexible>
        <ListRow
          icon={!isCompact && icon}
          tone={isLinked ? 'warning' : 'neutral'}
          title={title}
          subtitle={statusText}
          trailing={false}
          aria-selected={isLinked}
          onPress={() => openRoute('AlertEditor', { alertId: alert.id })}
        />
      </Column>
      {isPaused ? (
        <DeleteButton alert={alert} title={title} />
      ) : (
        <StateControl title={title} state={state} onChange={changeState} />
      )}
    </Row>
  );
}

function StateControl({ title, state, onChange }) {
  const { t } = useTranslation();
  if (state === 'fired') {
    return <Chip label={t('alerts.rearm')} onPress={() => onChange('armed')} />;
  }
  return (
    <Toggle
      label={title}
      value={state === 'armed'}
      onChange={(isOn) => onChange(isOn ? 'armed' : 'disabled')}
    />
  );
}

function DeleteButton({ alert, title }) {
  const { t } = useTranslation();
  const deletion = useAlertDeletion();
  return (
    <IconButton
      icon="trash-can-outline"
      label={`${t('common.delete')}: ${title}`}
      isDisabled={deletion.isRunning}
      onPress={() => deletion.run(alert)}
    />
  );
}
