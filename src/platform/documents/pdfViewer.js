import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { PDF_MIME_TYPE } from '../../../core/attachments/attachment.js';
import { AppError } from '../../../core/errors/appError.js';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function InlineView({ uri, label }) {
  return (
    <WebView
      aria-label={label}
      source={{ uri }}
      originWhitelist={['*']}
      allowingReadAccessToURL={Paths.dirname(uri)}
      javaScriptEnabled={false}
      incognito
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://')}
    />
  );
}

async function openInOtherApp(uri) {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: PDF_MIME_TYPE,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    throw new AppError('pdfViewerMissing', `no activity opened the PDF: ${error.message}`);
  }
}

/** iOS shows a PDF inside the app. Android's WebView cannot, so there another app opens it. */
export const pdfViewer = Platform.OS === 'ios' ? { InlineView } : { openInOtherApp };
