import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

// The widget's height on an iPhone that is 390 points wide.
const WIDGET_HEIGHT = 158;
const MAX_WIDGET_WIDTH = 400;
const WIDGET_RADIUS = 22;
const STEP_NUMBER_SIZE = 28;

export const useStyles = createThemedStyles((colors) => ({
  widget: { height: WIDGET_HEIGHT, borderRadius: WIDGET_RADIUS, overflow: 'hidden' },
  small: { width: WIDGET_HEIGHT },
  medium: { width: '100%', maxWidth: MAX_WIDGET_WIDTH },
  widgetContent: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  widgetValue: { marginTop: SPACING.xs },
  chart: { width: '40%', marginRight: -SPACING.lg },
  chartTitle: { marginRight: SPACING.lg },
  footnote: { paddingHorizontal: SPACING.xs },
  stepNumber: {
    minWidth: STEP_NUMBER_SIZE,
    minHeight: STEP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceTint,
  },
}));
