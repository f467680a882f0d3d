import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { copyPickedFile } from '../../../test/fakes/platform/fileTransfer.js';

const CANVAS_STYLE = { width: '100%', height: '100%', objectFit: 'cover' };
const TEXT_LINE_WIDTHS = [220, 160, 0, 320, 320, 280, 320, 0, 140];

function drawSampleInvoice(canvas) {
  const context = canvas.getContext('2d');
  context.fillStyle = '#3B332C';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#F3F0E8';
  context.fillRect(110, 180, 380, 540);
  context.fillStyle = '#55524C';
  context.font = 'bold 30px sans-serif';
  context.fillText('SAMPLE INVOICE', 140, 250);
  context.fillStyle = '#C9C5BA';
  TEXT_LINE_WIDTHS.forEach((width, index) => context.fillRect(140, 300 + index * 42, width, 12));
}

/** A viewfinder that shows, and photographs, a drawing of an invoice. */
export function createPreviewImportPlatform(scenario, { camera, fileSystem }) {
  async function savePhoto(canvas) {
    const base64 = canvas.toDataURL('image/jpeg').split(',')[1];
    return (await copyPickedFile(fileSystem, { name: 'invoice.jpg', base64 })).uri;
  }

  function Viewfinder({ ref, onReady, style }) {
    const canvasRef = useRef(null);
    useImperativeHandle(ref, () => ({ takePhoto: () => savePhoto(canvasRef.current) }));
    useEffect(() => {
      drawSampleInvoice(canvasRef.current);
      onReady();
    }, [onReady]);
    return (
      <View style={style}>
        <canvas ref={canvasRef} width={600} height={900} style={CANVAS_STYLE} />
      </View>
    );
  }

  return { camera: { ...camera, Viewfinder } };
}
