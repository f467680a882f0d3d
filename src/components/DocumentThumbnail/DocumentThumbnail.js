import { Image } from 'expo-image';
import { View } from 'react-native';
import { isPdf } from '../../../core/attachments/attachment.js';
import { useDocumentUri } from '../../hooks/useDocumentUri.js';
import { Icon } from '../Icon/Icon.js';
import { PdfArt } from './PdfArt.js';
import { useStyles } from './styles.js';

/** Has the size of a row's icon tile, or with `isLarge` the width of its parent. */
export function DocumentThumbnail({ document, isLarge = false }) {
  const styles = useStyles();
  const pdfSymbol = isLarge ? <PdfArt size={80} /> : <Icon name="file-document-outline" />;
  return (
    <View aria-hidden style={[styles.frame, isLarge ? styles.large : styles.small]}>
      {isPdf(document) ? pdfSymbol : <ImageThumbnail document={document} isLarge={isLarge} />}
    </View>
  );
}

function ImageThumbnail({ document, isLarge }) {
  const styles = useStyles();
  const { uri, error } = useDocumentUri(document, document.hasThumbnail ? 'thumbnail' : 'original');
  if (!uri) {
    const iconName = error ? 'cloud-download-outline' : 'image-outline';
    return <Icon name={iconName} size={isLarge ? 36 : 22} color="textMuted" />;
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={document.id}
      cachePolicy="none"
      contentPosition={document.kind === 'photo' ? 'center' : 'top'}
      style={styles.image}
    />
  );
}
