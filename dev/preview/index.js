import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia's components can be evaluated only after CanvasKit has loaded.
LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' }).then(() =>
  require('./startPreview.js').startPreview(),
);
