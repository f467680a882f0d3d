import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useRouteChangeHandler } from '../../hooks/useRouteChangeHandler.js';
import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';
import { IconButton } from '../Button/IconButton.js';
import { Row } from '../Layout/Layout.js';
import { useStyles } from './styles.js';

// The library's own backdrop, background and handle have English accessibility labels and hints.
// Screen readers use the close button instead.

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet sized to its content. Its children render in a portal at the app's root, so they
 * get no context from the screen, navigation hooks included. Text entry belongs on a screen.
 * Set `canDragContent` to false for content that handles vertical drags itself.
 */
export function Sheet({ isOpen, title, canDragContent = true, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  useBackHandler(isOpen, onClose);
  useRouteChangeHandler(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current.present();
    } else if (isPresentedRef.current) {
      modalRef.current.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      enableContentPanningGesture={canDragContent}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        aria-modal
        onAccessibilityEscape={onClose}
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + SPACING.lg }}
      >
        <Row gap="md">
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
