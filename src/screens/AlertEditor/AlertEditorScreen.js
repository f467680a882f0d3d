import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ALERT_DIRECTIONS } from '../../../core/alerts/priceAlert.js';
import { METALS } from '../../../core/prices/quotes.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { Chip, ChipRow } from '../../components/Chip/Chip.js';
import { Field } from '../../components/Field/Field.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl.js';
import { useAlertDeletion } from '../../hooks/useAlertDeletion.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useAlertActions, usePriceAlerts } from '../../hooks/usePriceAlerts.js';
import { usePushPermission } from '../../hooks/usePushPermission.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { LivePriceCard } from './LivePriceCard.js';
import { ThresholdField } from './ThresholdField.js';
import { ThresholdPresets } from './ThresholdPresets.js';
import { useAlertForm } from './useAlertForm.js';

/** `route.params` is `{ alertId }` to edit an alert, or optionally `{ metal }` to create one. */
export function AlertEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { createId, haptics } = useServices();
  const alerts = usePriceAlerts();
  const [alert] = useState(() => alerts.find(({ id }) => id === route.params?.alertId));
  const [alertId] = useState(() => alert?.id ?? createId());
  const { saveAlert } = useAlertActions();
  const { requestPermission } = usePushPermission();
  const { showToast } = useToast();
  const getErrorText = useErrorText();
  const form = useAlertForm({ alert, metal: route.params?.metal });
  const allowLeaving = useDiscardGuard(form.hasUnsavedChanges);
  const deletion = useAlertDeletion(closeEditor);

  function closeEditor() {
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submission = useAsyncAction(
    async () => {
      const fields = await form.submitFields();
      if (fields) {
        await saveAlert(alertId, fields);
        haptics.playSuccess();
        await requestPermission();
        showToast(t('alertEditor.saved'));
        closeEditor();
      }
    },
    { showsErrorInline: true },
  );

  return (
    <Screen
      isModal
      title={t(alert ? 'alertEditor.editTitle' : 'alerts.newAlert')}
      trailing={
        alert && (
          <IconButton
            icon="trash-can-outline"
            label={t('alertEditor.delete')}
            isDisabled={deletion.isRunning}
            onPress={() => deletion.run(alert)}
          />
        )
      }
      footer={
        <>
          {submission.error && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              message={getErrorText(submission.error)}
            />
          )}
          <Button
            label={t('alertEditor.save')}
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }
    >
      <ChipRow>
        {METALS.map((metal) => (
          <Chip
            key={metal}
            label={t(`common.series.${metal}`)}
            isSelected={metal === form.fields.metal}
            onPress={() => form.setMetal(metal)}
          />
        ))}
      </ChipRow>
      <LivePriceCard fields={form.fields} />
      <Field label={t('alertEditor.direction')}>
        <SegmentedControl
          label={t('alertEditor.direction')}
          options={ALERT_DIRECTIONS.map((value) => ({
            value,
            label: t(`alertEditor.directions.${value}`),
          }))}
          value={form.fields.direction}
          onChange={form.setDirection}
        />
      </Field>
      <ThresholdField form={form} />
      <ThresholdPresets fields={form.fields} onSelect={form.setCondition} />
      <AppText variant="caption" color="textMuted">
        {t('alertEditor.repeatNote')}
      </AppText>
    </Screen>
  );
}
