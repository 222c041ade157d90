import logo from '../../../assets/artwork/logo.svg';
import { ArtworkImage } from './artwork-image';

export function Logo({ size }: { size: number }) {
  return <ArtworkImage source={logo} style={{ width: size, height: size }} />;
}
