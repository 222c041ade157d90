import bell from '../../../assets/artwork/empty-bell.svg';
import checklist from '../../../assets/artwork/empty-checklist.svg';
import done from '../../../assets/artwork/empty-done.svg';
import error from '../../../assets/artwork/empty-error.svg';
import house from '../../../assets/artwork/empty-house.svg';
import locked from '../../../assets/artwork/empty-locked.svg';
import messages from '../../../assets/artwork/empty-messages.svg';
import offline from '../../../assets/artwork/empty-offline.svg';
import people from '../../../assets/artwork/empty-people.svg';
import search from '../../../assets/artwork/empty-search.svg';
import study from '../../../assets/artwork/empty-study.svg';
import { ArtworkImage } from './artwork-image';

const SOURCES = { bell, checklist, done, error, house, locked, messages, offline, people, search, study };

export type EmptyIllustrationName = keyof typeof SOURCES;

interface EmptyIllustrationProps {
  name: EmptyIllustrationName;
  size?: number;
}

export function EmptyIllustration({ name, size = 160 }: EmptyIllustrationProps) {
  return <ArtworkImage source={SOURCES[name]} style={{ width: size, height: size }} />;
}
