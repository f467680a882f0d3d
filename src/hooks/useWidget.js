import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { buildWidgetDisplay } from '../../core/widget/widgetDisplay.js';
import { requestWidgetPin } from '../services/widget/widgetPinning.js';
import { publishWidgetValue } from '../services/widget/widgetPublisher.js';
import { selectWidgetState } from '../store/widgetSelectors.js';
import { useNowMs } from './useDevice.js';
import { useServiceAction, useServices } from './useServices.js';

function useClientStatus() {
  const { widget } = useServices();
  return useSyncExternalStore(widget.observeStatus, widget.getStatus);
}

/** Returns what a widget of `size` displays for the published value, or null while data loads. */
export function useWidgetDisplay(size) {
  const { t } = useTranslation();
  const { value } = useClientStatus();
  const nowMs = useNowMs();
  const isLoading = useSelector(selectWidgetState) === null;
  const neverOpenedText = t('widget.labels.neverOpened');
  return isLoading ? null : buildWidgetDisplay({ value, nowMs, size, neverOpenedText });
}

export function useWidgetStatus() {
  return {
    isLocked: useSelector(selectWidgetState) === 'locked',
    hasWriteFailed: useClientStatus().hasWriteFailed,
    publishValue: useServiceAction(publishWidgetValue),
  };
}

export function useWidgetPinning() {
  const { widget } = useServices();
  return {
    osName: widget.osName,
    canRequestPin: widget.canRequestPin(),
    requestPin: useServiceAction(requestWidgetPin),
  };
}
