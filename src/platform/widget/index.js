import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createWidgetClient } from '../../../modules/widget/createWidgetClient.js';

export const widgetPlatform = {
  widget: createWidgetClient(requireNativeModule('ZecchinoWidget'), Platform.OS),
};
