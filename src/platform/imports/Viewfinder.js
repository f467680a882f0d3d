import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/** The back camera. After `onReady`, `ref.takePhoto()` resolves to the URI of a temporary file. */
export function Viewfinder({ ref, isTorchOn, onReady, onError, style }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await cameraRef.current.takePictureAsync()).uri,
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
