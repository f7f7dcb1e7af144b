import { Image, StyleSheet } from 'react-native';
import Checkerboard from './Checkerboard';

export default function GifPreview({ uri, isTransparent }) {
  return (
    <>
      {isTransparent && <Checkerboard />}
      <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
    </>
  );
}
