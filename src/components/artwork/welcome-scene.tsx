import { StyleSheet } from 'react-native';

import welcomeScene from '../../../assets/artwork/welcome-scene.svg';
import { ArtworkImage } from './artwork-image';

/** Covers its parent, anchored at the bottom center. */
export function WelcomeScene() {
  return (
    <ArtworkImage source={welcomeScene} contentFit="cover" contentPosition="bottom" style={StyleSheet.absoluteFill} />
  );
}
