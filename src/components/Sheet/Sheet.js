import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useAppTheme } from '../../hooks/usePreferences.js';
import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';
import { IconButton } from '../Button/IconButton.js';
import { Row } from '../Layout/Layout.js';
import { styles } from './styles.js';

function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

/**
 * A bottom sheet sized to its content. Its children render in a portal at the app's root, so they
 * get no context from the screen, navigation hooks included. Text entry belongs on a screen.
 */
export function Sheet({ isOpen, title, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  useBackHandler(isOpen, onClose);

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
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        aria-modal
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
