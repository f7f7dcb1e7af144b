import { Image, StyleSheet } from 'react-native';

/** Shows a `uri` of useStillImage once it has been rendered. By default it fills its parent. */
export default function StillImage({ uri, style = StyleSheet.absoluteFill, resizeMode }) {
  if (!uri) return null;
  return <Image source={{ uri }} resizeMode={resizeMode} fadeDuration={0} style={style} />;
}
