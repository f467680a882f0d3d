import { useTranslation } from 'react-i18next';
import { AppError } from '../../../core/errors/appError.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { TimeField } from '../../components/Field/TimeField.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { ToggleRow } from '../../components/Toggle/ToggleRow.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useStyles } from './styles.js';

const DEFAULT_QUIET_WINDOW = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_WINDOW = { quietStart: null, quietEnd: null };

export function NotificationSettings({ onEnableNotice }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { settings, updateSettings } = useSettings();
  const isCompact = useIsCompactLayout();
  const hasQuietWindow = settings.quietStart !== null;

  const noticeUpdate = useAsyncAction(async (profitNoticeEnabled) => {
    await updateSettings({ profitNoticeEnabled });
    if (profitNoticeEnabled) {
      onEnableNotice();
    }
  });

  const windowUpdate = useAsyncAction(async ({ quietStart, quietEnd }) => {
    if (quietStart !== null && quietStart === quietEnd) {
      throw new AppError('emptyQuietWindow', `quietStart and quietEnd are both ${quietStart}`);
    }
    await updateSettings({ quietStart, quietEnd, timezone: locale.getTimeZone() });
  });

  function describeQuietWindow() {
    if (!hasQuietWindow) {
      return t('alerts.quietHours.off');
    }
    const key = settings.timezone === locale.getTimeZone() ? 'on' : 'onInOtherZone';
    return t(`alerts.quietHours.${key}`, { time: settings.quietEnd, zone: settings.timezone });
  }

  return (
    <ListCard>
      <ToggleRow
        icon={!isCompact && 'chart-line-variant'}
        title={t('alerts.profitNotice.title')}
        subtitle={t('alerts.profitNotice.subtitle')}
        value={settings.profitNoticeEnabled}
        onChange={noticeUpdate.run}
      />
      <ToggleRow
        icon={!isCompact && 'weather-night'}
        title={t('alerts.quietHours.title')}
        subtitle={describeQuietWindow()}
        value={hasQuietWindow}
        onChange={(isOn) => windowUpdate.run(isOn ? DEFAULT_QUIET_WINDOW : NO_QUIET_WINDOW)}
      />
      {hasQuietWindow && <QuietWindowFields settings={settings} onChange={windowUpdate.run} />}
    </ListCard>
  );
}

function QuietWindowFields({ settings: { quietStart, quietEnd }, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.timeFields}>
      <Column isFlexible>
        <TimeField
          label={t('alerts.quietHours.from')}
          value={quietStart}
          onChange={(time) => onChange({ quietStart: time, quietEnd })}
        />
      </Column>
      <Column isFlexible>
        <TimeField
          label={t('alerts.quietHours.to')}
          value={quietEnd}
          onChange={(time) => onChange({ quietStart, quietEnd: time })}
        />
      </Column>
    </Row>
  );
}
