import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { DocumentThumbnail } from '../../components/DocumentThumbnail/DocumentThumbnail.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { CheckMark } from '../../components/Toggle/CheckMark.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useDocumentTexts } from '../../hooks/useDocumentTexts.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { TONES } from '../../theme/tones.js';
import { useStyles } from './styles.js';

export function DocumentTile({ document, isSelecting, isSelected, onOpen, onToggle }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { label, subject, status } = useDocumentTexts()(document);
  const detail = status ?? formatDate(document.date);
  const isRejected = document.uploadStatus === 'rejected';
  const statusTone = isRejected ? 'error' : 'warning';
  return (
    <View style={styles.cell}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        aria-label={`${subject}, ${label}, ${detail}`}
        onPress={isSelecting ? onToggle : onOpen}
        onLongPress={onToggle}
        style={styles.tile}
      >
        <DocumentThumbnail document={document} isLarge />
        <View style={styles.caption}>
          <AppText weight="medium" numberOfLines={1}>
            {subject}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {label}
          </AppText>
          <AppText
            variant="caption"
            color={status ? TONES[statusTone].foreground : 'textMuted'}
            numberOfLines={1}
          >
            {detail}
          </AppText>
        </View>
        {status !== null && (
          <View style={styles.statusIcon}>
            <IconTile
              name={isRejected ? 'cloud-alert-outline' : 'cloud-upload-outline'}
              tone={statusTone}
              size={30}
            />
          </View>
        )}
        {isSelected && <View style={styles.selectionOutline} />}
        {isSelecting && (
          <View style={styles.checkMark}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </Touchable>
    </View>
  );
}
