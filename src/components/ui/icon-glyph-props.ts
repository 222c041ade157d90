import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';

export interface IconGlyphProps {
  name: IconName;
  size: number;
  color: ColorName;
}
