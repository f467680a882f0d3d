import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors.js';
import { RADIUS } from '../../theme/tokens.js';
import { Hero } from '../Hero/Hero.js';
import { Icon } from '../Icon/Icon.js';

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  playButton: {
    padding: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: BRAND_COLORS.chartGold,
    backgroundColor: BRAND_COLORS.navy,
  },
});

/** The picture of an article or a video. Its icon shows while `imageUrl` is missing or not loaded. */
export function MediaThumbnail({ imageUrl, isVideo, iconSize = 24, style }) {
  return (
    <Hero aria-hidden style={[styles.frame, style]}>
      {!isVideo && <Icon name="newspaper-variant-outline" size={iconSize} />}
      {Boolean(imageUrl) && (
        <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
      )}
      {isVideo && (
        <View style={styles.playButton}>
          <Icon name="play" size={iconSize} />
        </View>
      )}
    </Hero>
  );
}
