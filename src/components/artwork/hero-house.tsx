import heroHouse from '../../../assets/artwork/hero-house.svg';
import { ArtworkImage } from './artwork-image';

const ASPECT_RATIO = 200 / 170;

export function HeroHouse({ width }: { width: number }) {
  return <ArtworkImage source={heroHouse} style={{ width, height: width / ASPECT_RATIO }} />;
}
