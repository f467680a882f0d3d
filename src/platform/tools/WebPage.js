import { WebView } from 'react-native-webview';
import { isHttpsUrl } from '../../../core/links/webLinks.js';

// A news page is readable well before its last script has loaded.
const READABLE_PROGRESS = 0.6;

/** Shows an https page and fills its parent. It keeps no cookies and opens no other app. */
export function WebPage({ url, onReady, onError }) {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      // A URL outside `originWhitelist` is passed to the system, so the callback does the filtering.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        isHttpsUrl(request.url) || request.url.startsWith('about:')
      }
      allowsInlineMediaPlayback
      decelerationRate={0.998}
      onLoadProgress={({ nativeEvent }) => nativeEvent.progress >= READABLE_PROGRESS && onReady()}
      onError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
