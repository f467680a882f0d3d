import { WebView } from 'react-native-webview';
import { isHttpsUrl } from '../../../core/links/webLinks.js';

// A news page is readable well before its last script has loaded.
const READABLE_PROGRESS = 0.6;

/** Shows an https page and fills its parent. `onOpenUrl` gets each https link to a new window. */
export function WebPage({ url, onReady, onError, onOpenUrl }) {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      // A URL outside `originWhitelist` is passed to the system, so the callback does the filtering.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        isHttpsUrl(request.url) || request.url.startsWith('about:')
      }
      onOpenWindow={({ nativeEvent: { targetUrl } }) =>
        isHttpsUrl(targetUrl) && onOpenUrl(targetUrl)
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
