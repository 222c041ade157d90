import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, View } from 'react-native';

import type { CameraPreviewProps, Photo, Photos } from '@/device/photos';

import { requestPermission } from './browser-storage';

const MAX_SIDE_PIXELS = 1600;

const LICENSE_LINES = [
  { text: 'SAMPLE DOCUMENT', font: 'bold 26px sans-serif', y: 260 },
  { text: 'Assisted Living Facility', font: 'bold 46px serif', y: 360 },
  { text: 'License', font: 'bold 46px serif', y: 420 },
  { text: 'This confirms that', font: 'italic 28px serif', y: 520 },
  { text: 'Example Gardens ALF', font: 'bold 38px serif', y: 585 },
  { text: 'License #00000 · 6 beds', font: '28px serif', y: 645 },
  { text: 'Fictional. Not issued by any agency.', font: '24px sans-serif', y: 960 },
];

function drawPhoto(width: number, height: number, draw: (context: CanvasRenderingContext2D) => void): Photo {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The 2d canvas context is unavailable');
  }
  draw(context);
  const uri = canvas.toDataURL('image/jpeg', 0.8);
  return { uri, base64: uri.slice(uri.indexOf(',') + 1) };
}

function drawLicensePhoto(): Photo {
  return drawPhoto(900, 1200, (context) => {
    context.fillStyle = '#5B4636';
    context.fillRect(0, 0, 900, 1200);
    context.fillStyle = '#FFFDF4';
    context.fillRect(120, 150, 660, 900);
    context.strokeStyle = '#1F5A44';
    context.lineWidth = 6;
    context.strokeRect(150, 180, 600, 840);
    context.fillStyle = '#E9C987';
    context.arc(450, 790, 70, 0, 2 * Math.PI);
    context.fill();
    context.fillStyle = '#14382B';
    context.textAlign = 'center';
    for (const { text, font, y } of LICENSE_LINES) {
      context.font = font;
      context.fillText(text, 450, y);
    }
  });
}

function CameraPreview({ ref, style, onReady }: CameraPreviewProps) {
  const [photo] = useState(drawLicensePhoto);
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(photo) }));
  useEffect(() => {
    onReady?.();
  }, [onReady]);

  return (
    <View style={style} aria-hidden>
      <Image source={{ uri: photo.uri }} resizeMode="cover" style={{ flex: 1 }} />
    </View>
  );
}

function selectImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

export const browserPhotos: Photos = {
  CameraPreview,
  requestCameraPermission: () => Promise.resolve(requestPermission('dev.cameraPermission')),
  async pickPhoto() {
    const file = await selectImageFile();
    if (!file) {
      return null;
    }
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
    const width = Math.ceil(bitmap.width * scale);
    const height = Math.ceil(bitmap.height * scale);
    return drawPhoto(width, height, (context) => {
      context.drawImage(bitmap, 0, 0, width, height);
    });
  },
};
