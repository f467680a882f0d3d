import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../components/Button/IconButton.js';
import { styles } from './styles.js';
import { useZoomGesture } from './useZoomGesture.js';

export function ZoomableImage({ uri, label }) {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { gesture, animatedStyle, isZoomed, toggleZoom } = useZoomGesture(size);
  return (
    <View style={styles.viewport} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.zoomedContent, animatedStyle]}>
            <Image
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'documents.viewer.zoomOut' : 'documents.viewer.zoomIn')}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}
