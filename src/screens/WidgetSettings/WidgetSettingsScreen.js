import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useWidgetPinning } from '../../hooks/useWidget.js';
import { AddWidgetSteps } from './AddWidgetSteps.js';
import { PreviewSection } from './PreviewSection.js';
import { WidgetNotices } from './WidgetNotices.js';
import { WidgetOptions } from './WidgetOptions.js';

export function WidgetSettingsScreen() {
  const { t } = useTranslation();
  const { osName, canRequestPin, requestPin } = useWidgetPinning();
  const pinning = useAsyncAction(requestPin);
  return (
    <Screen
      title={t('widget.title')}
      footer={
        canRequestPin && (
          <Button icon="plus" label={t('widget.addToHomeScreen')} onPress={pinning.run} />
        )
      }
    >
      <WidgetNotices />
      <PreviewSection />
      <WidgetOptions />
      <AddWidgetSteps osName={osName} />
    </Screen>
  );
}
