import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors.js';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

const CORNER_WIDTH = 3;
const CORNER_INSET = SPACING.lg;

export const styles = StyleSheet.create({
  capture: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: BRAND_COLORS.navy,
  },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: RADIUS.button,
    borderColor: BRAND_COLORS.chartGold,
  },
  shutter: {
    padding: SPACING.xs,
    borderWidth: CORNER_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: BRAND_COLORS.white,
  },
  shutterDisc: {
    width: 58,
    height: 58,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND_COLORS.chartGold,
  },
  removeButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

export const CORNER_POSITIONS = [
  { top: CORNER_INSET, left: CORNER_INSET },
  { top: CORNER_INSET, right: CORNER_INSET, transform: [{ rotate: '90deg' }] },
  { bottom: CORNER_INSET, right: CORNER_INSET, transform: [{ rotate: '180deg' }] },
  { bottom: CORNER_INSET, left: CORNER_INSET, transform: [{ rotate: '270deg' }] },
];
